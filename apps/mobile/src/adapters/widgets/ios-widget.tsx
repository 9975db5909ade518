import { HStack, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import { createWidget, type WidgetEnvironment } from 'expo-widgets';
import type { JSX } from 'react';
import type { WidgetContent } from '../../services/widgets';

// The directive turns this function into source text for the widget extension, where only its
// parameters and the SwiftUI imports exist. So it holds its own colours.
function PrayerTimesWidget(
  content: Partial<WidgetContent>,
  { widgetFamily }: WidgetEnvironment,
): JSX.Element {
  'widget';
  // The widget gallery shows the widget before the app has supplied any content.
  const { title = 'Islamic All One', time = '', subtitle = '', prayers = [] } = content;
  const isOnLockScreen = widgetFamily.startsWith('accessory');
  const gold = isOnLockScreen ? 'white' : '#F6DFA4';
  const rootModifiers = [
    containerBackground(isOnLockScreen ? 'clear' : '#0B6B55', 'widget'),
    widgetURL('islamicallone:///prayer-times'),
  ];
  const renderText = (text: string, size: number, color: string): JSX.Element => (
    <Text
      modifiers={[
        font({ size, weight: 'semibold' }),
        foregroundStyle(color),
        lineLimit(time ? 1 : 3),
        minimumScaleFactor(0.6),
      ]}
    >
      {text}
    </Text>
  );

  if (widgetFamily === 'accessoryInline')
    return <Text modifiers={rootModifiers}>{`${title} ${time}`}</Text>;
  if (widgetFamily !== 'systemMedium') {
    return (
      <VStack alignment="leading" spacing={2} modifiers={rootModifiers}>
        {renderText(title, 17, gold)}
        {renderText(time, isOnLockScreen ? 22 : 30, 'white')}
        {renderText(subtitle, 12, 'white')}
      </VStack>
    );
  }
  return (
    <VStack alignment="leading" spacing={2} modifiers={rootModifiers}>
      {renderText(`${title} ${time}`, 24, gold)}
      {renderText(subtitle, 12, 'white')}
      <Spacer />
      <HStack>
        {prayers.map((prayer) => (
          <VStack key={prayer.name} spacing={2} modifiers={[frame({ maxWidth: 200 })]}>
            {renderText(prayer.name, 12, prayer.isNext ? gold : 'white')}
            {renderText(prayer.time, prayer.isNext ? 19 : 16, prayer.isNext ? gold : 'white')}
          </VStack>
        ))}
      </HStack>
    </VStack>
  );
}

export const prayerTimesWidget = createWidget('PrayerTimes', PrayerTimesWidget);
