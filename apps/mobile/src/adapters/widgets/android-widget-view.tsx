import type { JSX } from 'react';
import { FlexWidget, TextWidget } from 'react-native-android-widget';
import type { WidgetContent } from '../../services/widgets';

const COLORS = { from: '#0B6B55', to: '#07392F', gold: '#F6DFA4', white: '#FFFFFF' } as const;

/** The library draws this into a bitmap, left to right, so the order is reversed here for Arabic. */
export function AndroidWidgetView({
  title,
  time,
  subtitle,
  prayers,
  isRightToLeft,
}: WidgetContent): JSX.Element {
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: 'islamicallone:///prayer-times' }}
      accessibilityLabel={`${title} ${time}`}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding: 12,
        borderRadius: 20,
        justifyContent: 'center',
        alignItems: isRightToLeft ? 'flex-end' : 'flex-start',
        backgroundGradient: { from: COLORS.from, to: COLORS.to, orientation: 'TL_BR' },
      }}
    >
      <TextWidget
        text={`${title} ${time}`}
        maxLines={2}
        style={{ fontSize: 20, fontWeight: '600', color: COLORS.gold }}
      />
      <TextWidget
        text={subtitle}
        maxLines={1}
        truncate="END"
        style={{ fontSize: 12, color: COLORS.white }}
      />
      <FlexWidget style={{ width: 'match_parent', flexDirection: 'row', marginTop: 8 }}>
        {(isRightToLeft ? [...prayers].reverse() : prayers).map((prayer) => {
          const color = prayer.isNext ? COLORS.to : COLORS.white;
          return (
            <FlexWidget
              key={prayer.name}
              style={{
                flex: 1,
                width: 0,
                alignItems: 'center',
                paddingVertical: 4,
                borderRadius: 12,
                backgroundColor: prayer.isNext ? COLORS.gold : undefined,
              }}
            >
              <TextWidget
                text={prayer.name}
                maxLines={1}
                allowFontScaling={false}
                style={{ fontSize: 11, color }}
              />
              <TextWidget
                text={prayer.time}
                maxLines={1}
                allowFontScaling={false}
                style={{ fontSize: 15, fontWeight: '600', color }}
              />
            </FlexWidget>
          );
        })}
      </FlexWidget>
    </FlexWidget>
  );
}
