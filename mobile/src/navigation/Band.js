// A screen's header, in the colour of the signed-in role.
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Emoji from '../components/common/Emoji';
import Row from '../components/common/Row';
import Text from '../components/common/Text';
import Touchable from '../components/common/Touchable';
import { useSession } from '../hooks/useSession';
import ConnectionNotice from '../screens/common/ConnectionNotice';
import Slot from '../screens/common/Slot';
import theme, { toneOfRole } from '../utils/theme';

const Band = ({ options, back, navigation }) => {
  const { top } = useSafeAreaInsets();
  const focused = useIsFocused();
  const title = useRef();
  // The pressed control is hidden with its screen, so the keyboard's place would be lost.
  useEffect(() => {
    if (focused && Platform.OS === 'web') title.current.focus();
  }, [focused]);
  const backgroundColor = theme.tones[toneOfRole(useSession().user?.role)].solid;
  return (
    <View>
      <View style={{ backgroundColor, paddingTop: top }}>
        <Row style={styles.band}>
          {back && (
            <Touchable aria-label="Back" onPress={navigation.goBack} style={styles.back}>
              <Emoji size={28} color={theme.colors.onSolid}>
                ←
              </Emoji>
            </Touchable>
          )}
          <Text
            ref={title}
            tabIndex={-1}
            variant="title"
            growsTo={1.4}
            heading={1}
            style={styles.title}
          >
            {options.title}
          </Text>
          <Slot name="band" />
        </Row>
      </View>
      {focused && <ConnectionNotice />}
    </View>
  );
};

const styles = StyleSheet.create({
  band: { minHeight: 60, paddingHorizontal: theme.space.md, paddingVertical: theme.space.xs },
  back: {
    width: theme.size.target,
    height: theme.size.target,
    marginLeft: -theme.space.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  title: { flex: 1, outlineWidth: 0, outlineStyle: 'solid', color: theme.colors.onSolid },
});

export default Band;
