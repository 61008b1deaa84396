import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { radii, sizes, spacing } from '@/core/theme';
import { useServices } from '@/services/services';
import { createThemedStyles } from '@/stores/theme';

import { promptForPermission } from './notificationPermission';
import { rebuildReminders } from './rebuildReminders';
import { useReminderStatus } from './reminderStatus';

function BannerAction({ label, onPress }: { label: string; onPress: () => unknown }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={onPress} style={styles.action}>
      <Text variant="smallStrong" color="warning" style={styles.actionLabel}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Renders nothing unless notifications are known to be disallowed. */
export function RemindersOffBanner(): ReactNode {
  const styles = useStyles();
  const services = useServices();
  const permission = useReminderStatus((status) => status.permission);
  if (!permission || permission.isAllowed) return null;

  async function requestPermission(): Promise<void> {
    await promptForPermission(services.scheduler);
    await rebuildReminders(services);
  }

  return (
    <View style={styles.banner}>
      <View style={styles.message}>
        <Icon icon={BellOff} color="warning" size={18} />
        <Text variant="smallStrong" color="warning" style={styles.title}>
          Reminders are off
        </Text>
      </View>
      <View style={styles.actions}>
        {permission.canPrompt && <BannerAction label="Turn on" onPress={requestPermission} />}
        <BannerAction label="Open settings" onPress={services.systemUi.openSettings} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginBottom: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.warningSoft,
  },
  message: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    // Closes the gap to the actions when they wrap onto a second line.
    alignSelf: 'flex-start',
    marginBottom: -spacing.md,
  },
  title: { flexShrink: 1 },
  actions: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  action: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
}));
