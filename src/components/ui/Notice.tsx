import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsCompact } from '@/hooks/useIsCompact';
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

/** A tinted banner. One with the error tone is announced. */
export function Notice({
  message,
  tone,
  icon = 'alert-circle',
  action,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  const isError = tone === 'error';
  useAnnouncement(isError ? message : undefined);
  return (
    <View
      style={[
        styles.notice,
        !isCompact && styles.inline,
        { backgroundColor: colors[`${tone}Tint`] },
      ]}
    >
      <Row grow={!isCompact} style={styles.message}>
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
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    borderRadius: radius.md,
    paddingHorizontal: spacing.md,
  },
  inline: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  message: { paddingVertical: spacing.md },
});
