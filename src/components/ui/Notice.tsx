import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { Tone } from '@/theme/palettes';
import { radius, spacing, TOUCH_TARGET } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { Button } from './Button';
import { Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  message: string;
  tone: Tone;
  icon?: IconName;
  action?: { title: string; onPress: () => void };
}

/** With less room than this, the action moves below the message. */
const MINIMUM_MESSAGE_WIDTH = 180;

/** A tinted banner. One with the error tone is announced. */
export function Notice({
  message,
  tone,
  icon = 'alert-circle',
  action,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const isError = tone === 'error';
  useAnnouncement(isError ? message : undefined);
  return (
    <View style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Row style={[styles.message, { flexBasis: MINIMUM_MESSAGE_WIDTH * fontScale }]}>
        <Icon name={icon} size={18} color={tone} />
        <Text
          role={isError ? 'alert' : undefined}
          variant={isError ? 'label' : 'secondary'}
          color={isError ? 'error' : 'secondary'}
        >
          {message}
        </Text>
      </Row>
      {action && <Button variant="link" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    minHeight: TOUCH_TARGET,
    borderRadius: radius.md,
    paddingHorizontal: spacing.md,
  },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.md },
});
