import { type ReactNode, useMemo, useState } from 'react';
import { createPositionLocation, listNearbyTimeZones } from '../../domain/city';
import { type LocationSetting, parseDegrees } from '../../domain/location';
import { useLocalization } from '../../i18n';
import { useServices } from '../../services';
import { Button, OptionList, SectionTitle, TextField } from '../../ui';

const MAX_NAME_LENGTH = 40;

export function CoordinatesForm({
  onSubmit,
}: {
  onSubmit(location: LocationSetting): void;
}): ReactNode {
  const { t } = useLocalization();
  const { device } = useServices();
  const [texts, setTexts] = useState({ lat: '', lon: '', name: '' });
  const [chosenTimeZone, setChosenTimeZone] = useState(() => device.getTimeZone());
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const degrees = { lat: parseDegrees(texts.lat, 'lat'), lon: parseDegrees(texts.lon, 'lon') };
  const { lat, lon } = degrees;
  const timeZones = useMemo(
    () => (lat === null || lon === null ? [] : listNearbyTimeZones({ lat, lon })),
    [lat, lon],
  );
  const tz = timeZones.includes(chosenTimeZone) ? chosenTimeZone : timeZones[0];

  const submitForm = (): void => {
    setHasSubmitted(true);
    if (lat === null || lon === null || tz === undefined) return;
    const location = createPositionLocation({ lat, lon }, tz, 'manual');
    const name = texts.name.trim();
    onSubmit(name === '' ? location : { ...location, cityLabel: name, translatedLabels: {} });
  };

  return (
    <>
      {(['lat', 'lon'] as const).map((axis) => (
        <TextField
          key={axis}
          label={t(`location.coordinates.${axis}.label`)}
          hint={t(`location.coordinates.${axis}.hint`)}
          error={
            hasSubmitted && degrees[axis] === null
              ? t(`location.coordinates.${axis}.error`)
              : undefined
          }
          // iOS's numeric keypad has no minus sign.
          keyboardType={device.platform === 'ios' ? 'numbers-and-punctuation' : 'numeric'}
          value={texts[axis]}
          onChangeText={(text) => setTexts({ ...texts, [axis]: text })}
        />
      ))}
      <TextField
        label={t('location.coordinates.name')}
        maxLength={MAX_NAME_LENGTH}
        value={texts.name}
        onChangeText={(name) => setTexts({ ...texts, name })}
      />
      {tz !== undefined && (
        <>
          <SectionTitle>{t('location.coordinates.timeZone')}</SectionTitle>
          <OptionList
            label={t('location.coordinates.timeZone')}
            options={timeZones.map((value) => ({ value, label: value.replaceAll('_', ' ') }))}
            value={tz}
            onChange={(value) => setChosenTimeZone(value)}
          />
        </>
      )}
      <Button label={t('location.coordinates.submit')} onPress={submitForm} />
    </>
  );
}
