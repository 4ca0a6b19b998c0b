// The proof of a client's completed jobs over a period, on screen and as PDF or CSV.
import { NOTHING_REQUIRED, reportDocument } from '#domain/credentials/report.js';
import { reportSchema } from '#domain/credentials/schemas.js';
import { formatSpan } from '#domain/time/format.js';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Columns from '../../../components/common/Columns';
import EmptyState from '../../../components/common/EmptyState';
import PagedList from '../../../components/common/PagedList';
import Row from '../../../components/common/Row';
import Tag from '../../../components/common/Tag';
import Text from '../../../components/common/Text';
import Select from '../../../components/forms/Select';
import WhenBox from '../../../components/forms/WhenBox';
import { useClientOptions, useCredentialReport } from '../../../hooks/useCompliance';
import { useDownload } from '../../../hooks/useDownload';
import { useToday } from '../../../hooks/useNow';
import { useSession } from '../../../hooks/useSession';
import PdfButtons from '../../common/printing/PdfButtons';
import ProofLine from './ProofLine';

const ReportScreen = ({ route, navigation }) => {
  const { agency, timeZone } = useSession();
  const today = useToday();
  const {
    clientId,
    periodStart = `${today.slice(0, 8)}01`,
    periodEnd = today,
  } = route.params ?? {};
  const params = { clientId, periodStart, periodEnd };
  const issues = reportSchema.safeParse(params).error?.issues ?? [];
  const query = useCredentialReport(params, !issues.length);
  const report = query.data;
  const csv = useDownload();
  const bound = (name) => ({
    required: true,
    value: params[name],
    error: clientId && issues.find(({ path }) => path[0] === name)?.message,
    onChange: (value) => navigation.setParams({ [name]: value }),
  });

  const header = (
    <Card>
      <Columns min={220} gap="sm">
        <Select label="Client" options={useClientOptions()} {...bound('clientId')} />
        <WhenBox label="First day" {...bound('periodStart')} />
        <WhenBox label="Last day" {...bound('periodEnd')} />
      </Columns>
      {report && (
        <Row wrap>
          <Tag tone="success" label={`${report.counts.covered} covered`} />
          <Tag
            tone={report.counts.uncovered ? 'danger' : 'neutral'}
            label={`${report.counts.uncovered} not covered`}
          />
          <Tag label={`${report.counts.unrequired} with no requirement`} />
        </Row>
      )}
      {!issues.length && (
        <Row wrap>
          {report && <PdfButtons build={() => reportDocument(report, agency)} />}
          <Button
            variant="outline"
            emoji="⬇️"
            label="Download CSV"
            write={csv}
            onPress={() =>
              csv.run({
                url: '/compliance/report.csv',
                params,
                fileName: `credentials-${periodStart}-to-${periodEnd}.csv`,
              })
            }
          />
        </Row>
      )}
    </Card>
  );

  return (
    <PagedList
      list={issues.length ? { data: null, refetch: () => {} } : query}
      items={report?.jobs ?? []}
      header={header}
      renderItem={(job) => (
        <Card
          title={`${job.reference} · ${job.providerName}`}
          aside={<Text muted>{formatSpan(job, timeZone)}</Text>}
        >
          {job.proof.map((line, index) => (
            <ProofLine key={index} line={line} />
          ))}
          {!job.proof.length && <Text muted>{NOTHING_REQUIRED}</Text>}
        </Card>
      )}
      empty={
        <EmptyState
          emoji="📄"
          title={report ? 'No completed jobs in this period' : 'Choose a client and a period'}
          message="The report lists each completed job with the credentials that covered it on the day."
        />
      }
    />
  );
};

export default ReportScreen;
