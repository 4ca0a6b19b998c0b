// The provider's secret address, which puts their jobs in the calendar that they already use.
import { useState } from 'react';
import { Linking } from 'react-native';
import { formatInstant } from '#domain/time/format.js';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Loaded from '../../../components/common/Loaded';
import Notice from '../../../components/common/Notice';
import Page from '../../../components/common/Page';
import Pill from '../../../components/common/Pill';
import Row from '../../../components/common/Row';
import Text from '../../../components/common/Text';
import Toggle from '../../../components/forms/Toggle';
import { useCalendarFeed, useFeedWrite } from '../../../hooks/useInbox';
import { useSession } from '../../../hooks/useSession';
import { copyText } from '../../../services/clipboard';
import { toast } from '../../../services/toast';
import { confirm } from '../../../store/questionStore';
import { useSessionStore } from '../../../store/sessionStore';

const OLD_ADDRESS_STOPS = 'Calendars that use the current address will stop updating.';

const subscribe = (address) =>
  Linking.openURL(address.replace(/^https?/, 'webcal')).catch(() =>
    toast('No calendar app took the address. Copy it instead.', { tone: 'warning' }),
  );

const NewAddress = ({ address }) => (
  <>
    <Notice
      alert
      tone="success"
      title="Copy your address now"
      message="It is shown only once. Anyone who has it can see when you work. In your calendar, choose to subscribe or add from a URL."
    />
    <Text selectable variant="small">
      {address}
    </Text>
    <Row wrap>
      <Button grow label="Copy address" emoji="📋" onPress={() => copyText(address, 'Address')} />
      <Button grow variant="outline" label="Open in calendar" onPress={() => subscribe(address)} />
    </Row>
  </>
);

const Feed = ({ feed }) => {
  const { timeZone } = useSession();
  const { serverUrl } = useSessionStore();
  const [made, setMade] = useState(null);
  const renew = useFeedWrite('post', { onSuccess: setMade });
  const setOptions = useFeedWrite('patch', { success: 'Feed updated' });
  const turnOff = useFeedWrite('delete', { success: 'Feed turned off' });
  const ifSure = (title, yes, write) => async () =>
    (await confirm({ title, message: OLD_ADDRESS_STOPS, yes })) && write.run();

  return (
    <>
      <Card
        title="Your jobs in your calendar"
        emoji="📆"
        aside={
          <Pill label={feed.active ? 'On' : 'Off'} tone={feed.active ? 'success' : 'neutral'} />
        }
      >
        <Text>
          Each job shows its time and reference, and never a client&apos;s name. Calendars can take
          hours to notice a change, so check the app before you set out.
        </Text>
        {!feed.active && (
          <Button main label="Make my address" write={renew} onPress={() => renew.run()} />
        )}
        {feed.active &&
          (made?.createdAt === feed.createdAt ? (
            <NewAddress address={made.url ?? serverUrl + made.path} />
          ) : (
            <Text muted>
              Your address was made on {formatInstant(feed.createdAt, timeZone)}. It cannot be shown
              again, so make a new one if you need it.
            </Text>
          ))}
      </Card>
      {feed.active && (
        <Card>
          <Toggle
            label="Include street addresses"
            hint="Your calendar's provider, and anyone you share it with, will see where you work."
            value={feed.includeAddress}
            disabled={setOptions.offline || setOptions.busy}
            onChange={(includeAddress) => setOptions.run({ includeAddress })}
          />
          <Button
            variant="outline"
            label="Make a new address"
            write={renew}
            onPress={ifSure('Make a new address?', 'Replace it', renew)}
          />
          <Button
            variant="outline"
            tone="danger"
            label="Turn off the feed"
            write={turnOff}
            onPress={ifSure('Turn off the feed?', 'Turn off', turnOff)}
          />
        </Card>
      )}
    </>
  );
};

const CalendarFeedScreen = () => (
  <Page width="form">
    <Loaded query={useCalendarFeed()}>{(feed) => <Feed feed={feed} />}</Loaded>
  </Page>
);

export default CalendarFeedScreen;
