import type { Masala } from '@islamic-all-one/content';
import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CaretUpIcon } from 'phosphor-react-native/src/icons/CaretUp';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../../../i18n';
import { Icon, SPACING, Text, Touchable } from '../../../ui';
import { BasisList } from '../components/basis-list';

interface MasalaItemProps {
  masala: Masala;
  isExpanded: boolean;
  onToggle(): void;
}

/** A question that expands to its answer and basis. */
export function MasalaItem({ masala, isExpanded, onToggle }: MasalaItemProps): ReactNode {
  const { language } = useLocalization();
  const question = masala.question[language];
  return (
    <View>
      <Touchable
        label={question}
        aria-expanded={isExpanded}
        onPress={() => onToggle()}
        style={styles.header}
      >
        <Text weight="medium" color={isExpanded ? 'primary' : 'text'} style={styles.question}>
          {question}
        </Text>
        <Icon icon={isExpanded ? CaretUpIcon : CaretDownIcon} size={16} color="textMuted" />
      </Touchable>
      {isExpanded && (
        <View style={styles.answer}>
          <Text selectable>{masala.answer[language]}</Text>
          <BasisList basis={masala.basis} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.lg },
  question: { flex: 1 },
  answer: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
