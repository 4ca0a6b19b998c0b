// What the agency still needs from the provider, each with the step that supplies it.
import { useNavigation } from '@react-navigation/native';
import { formatInstant } from '#domain/time/format.js';
import Button from '../../../components/common/Button';
import Notice from '../../../components/common/Notice';
import { useNeeded } from '../../../hooks/useCompliance';
import { useSession } from '../../../hooks/useSession';

const stepFor = ({ standing, credentialId: id, types }) => {
  if (standing === 'pending') return null;
  if (standing === 'expired') return { label: 'Renew', params: { renews: id } };
  if (standing === 'rejected') return { label: 'Fix', params: { id } };
  return { label: 'Add', params: types.length === 1 ? { type: types[0] } : {} };
};

const purposeOf = ({ forEveryJob, jobs: [first, ...others] }, timeZone) => {
  if (forEveryJob) return 'Needed for every job';
  const more = others.length ? `, and ${others.length} more` : '';
  return `Needed for ${first.reference}, ${formatInstant(first.start, timeZone)}${more}`;
};

const NeededNotices = () => {
  const navigation = useNavigation();
  const { timeZone } = useSession();
  return useNeeded().data?.items.map((need) => {
    const step = stepFor(need);
    return (
      <Notice
        key={need.label}
        tone={step ? 'danger' : 'warning'}
        title={need.label}
        message={`${purposeOf(need, timeZone)}. ${need.words}.`}
      >
        {step && (
          <Button
            small
            variant="outline"
            label={step.label}
            aria-label={`${step.label} ${need.label}`}
            onPress={() => navigation.navigate('CredentialEditor', step.params)}
          />
        )}
      </Notice>
    );
  });
};

export default NeededNotices;
