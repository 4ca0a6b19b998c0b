// What an import did, and where to go next.
import { useNavigation } from '@react-navigation/native';
import { INVITE_DAYS } from '#domain/accounts/policy.js';
import { countOf } from '#domain/words.js';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Notice from '../../../components/common/Notice';
import Page from '../../../components/common/Page';
import Text from '../../../components/common/Text';
import DownloadButton from '../../common/spreadsheets/DownloadButton';
import { IMPORT_WORDS } from './importWords';

const LINES_NAMED = 30;

const skippedWords = (lines) => {
  const named = lines.slice(0, LINES_NAMED).join(', ');
  const more = lines.length > LINES_NAMED ? ' and more' : '';
  return `${lines.length > 1 ? 'Lines' : 'Line'} ${named}${more}. Correct the file and import it again: no row is added twice.`;
};

const Invites = ({ emailed }) => (
  <>
    <Text>
      {emailed
        ? 'Each invite is being e-mailed.'
        : 'E-mail is not set up on this server, so download the list and pass each code on.'}{' '}
      A code works for {INVITE_DAYS} days, and only for its own e-mail address. People show under
      Providers once they join.
    </Text>
    <DownloadButton
      main
      variant="solid"
      label="Download the invites"
      url="/exports/invites"
      name="invites"
    />
  </>
);

const ImportResult = ({ result: { kind, added, counts, skippedLines, emailed }, onAgain }) => {
  const navigation = useNavigation();
  return (
    <Page width="form">
      <Card>
        <Notice
          alert
          tone="success"
          title={IMPORT_WORDS[kind].done(added)}
          message={
            counts.duplicate && `${countOf(counts.duplicate, 'row was', 'rows were')} already here.`
          }
        />
        {skippedLines.length > 0 && (
          <Notice
            tone="warning"
            title={`${countOf(skippedLines.length, 'row')} skipped`}
            message={skippedWords(skippedLines)}
          />
        )}
        {kind === 'providers' ? (
          <Invites emailed={emailed} />
        ) : (
          <Button
            main
            label="See the assignments"
            onPress={() => navigation.popTo('Assignments')}
          />
        )}
        <Button variant="outline" label="Import another file" onPress={onAgain} />
      </Card>
    </Page>
  );
};

export default ImportResult;
