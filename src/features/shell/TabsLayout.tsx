import { Tabs, type BottomTabNavigationOptions } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Armchair from 'lucide-react-native/icons/armchair';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Hammer from 'lucide-react-native/icons/hammer';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactNode } from 'react';

import { useReminderRebuilds } from '@/features/reminders/useReminderRebuilds';
import { ReminderTapHandler } from '@/features/tools/ReminderTapHandler';
import { useOverdueBadge } from '@/features/tools/useOverdueBadge';

import { TabBar } from './TabBar';

function getTabOptions(title: string, Glyph: LucideIcon): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ color, size }) => <Glyph color={color} size={size} strokeWidth={1.75} />,
  };
}

/** Stays mounted under every other screen, so it also hosts the reminder listeners. */
export function TabsLayout(): ReactNode {
  const overdueBadge = useOverdueBadge();
  useReminderRebuilds();
  return (
    <>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
        <Tabs.Screen name="index" options={getTabOptions('Works', Armchair)} />
        <Tabs.Screen name="materials" options={getTabOptions('Materials', Layers)} />
        <Tabs.Screen
          name="tools"
          options={{ ...getTabOptions('Tools', Hammer), ...overdueBadge }}
        />
        <Tabs.Screen name="knowledge" options={getTabOptions('Knowledge', BookOpen)} />
        <Tabs.Screen name="overview" options={getTabOptions('Overview', ChartColumn)} />
      </Tabs>
      <ReminderTapHandler />
    </>
  );
}
