// On a phone, the destinations that the tab bar has no room for.
import ListRow from '../../components/common/ListRow';
import Page from '../../components/common/Page';
import Pill from '../../components/common/Pill';
import Stack from '../../components/common/Stack';
import { useFeatures } from '../../hooks/useFeatures';

const Destination = ({ screen: { name, title, tab }, navigation }) => {
  const count = tab.useBadge();
  return (
    <ListRow
      emoji={tab.emoji}
      title={title}
      aside={count > 0 && <Pill label={String(count)} tone="danger" />}
      onPress={() => navigation.navigate(name)}
    />
  );
};

const MoreScreen = ({ navigation }) => (
  <Page width="form">
    <Stack gap="sm">
      {useFeatures()
        .destinations.filter(({ tab }) => !tab.onPhone)
        .map((screen) => (
          <Destination key={screen.name} screen={screen} navigation={navigation} />
        ))}
    </Stack>
  </Page>
);

export default MoreScreen;
