// Edits a job. When someone else changes it meanwhile, their changes can be taken in under the typing.
import { useState } from 'react';
import { assignmentEditSchema, assignmentSchema } from '#domain/assignments/schemas.js';
import { pick } from '#domain/records.js';
import Button from '../../../components/common/Button';
import Loaded from '../../../components/common/Loaded';
import Notice from '../../../components/common/Notice';
import { useAssignment, useEditJob } from '../../../hooks/useAssignments';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useSession } from '../../../hooks/useSession';
import JobForm from './JobForm';
import { inputOf, patchOf, valuesOfJob } from './jobValues';

const SCOPE = ['dates', 'wholeTeam'];
const schema = assignmentSchema.safeExtend(pick(assignmentEditSchema.shape, SCOPE));

const Editing = ({ job, navigation }) => {
  const { timeZone } = useSession();
  const [base, setBase] = useState(job);
  const form = useSchemaForm({
    schema,
    defaultValues: valuesOfJob(base, timeZone),
    toInput: (values) => inputOf(values, timeZone),
    write: useEditJob(job.id, (input) => ({
      ...patchOf(base, input, timeZone),
      ...pick(input, SCOPE),
    })),
    onSaved: navigation.goBack,
  });
  const { dirtyFields: _subscribed, isSubmitting } = form.formState;
  const isStale =
    !isSubmitting && (job.version !== base.version || job.editCount !== base.editCount);

  const takeIn = () => {
    form.reset(valuesOfJob(job, timeZone), { keepDirtyValues: true });
    form.clearFailure();
    setBase(job);
  };

  return (
    <JobForm form={form} job={job}>
      {isStale && (
        <Notice
          alert
          tone="warning"
          title="This job changed while you were editing"
          message="Load the changes, check them, then save. What you typed stays."
        >
          <Button small label="Load the changes" onPress={takeIn} />
        </Notice>
      )}
    </JobForm>
  );
};

const EditAssignmentScreen = ({ navigation, route }) => (
  <Loaded query={useAssignment(route.params.id)}>
    {(job) => <Editing {...{ job, navigation }} />}
  </Loaded>
);

export default EditAssignmentScreen;
