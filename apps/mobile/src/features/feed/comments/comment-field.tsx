import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { PaperPlaneRightIcon } from 'phosphor-react-native/src/icons/PaperPlaneRight';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode, Ref } from 'react';
import { ActivityIndicator, StyleSheet, type TextInput, View } from 'react-native';
import { countCharacters, MAX_COMMENT_LENGTH } from '../../../domain/feed';
import { useLocalization } from '../../../i18n';
import {
  Icon,
  IconButton,
  InputBox,
  MIN_TOUCH_SIZE,
  Row,
  SPACING,
  Text,
  useTheme,
} from '../../../ui';
import { useUserTextInput } from '../content/use-user-text-input';
import type { CommentForm } from './use-comment-form';

/** The counter appears only near the limit. */
const COUNTER_THRESHOLD = 0.8 * MAX_COMMENT_LENGTH;

export function CommentField({
  form,
  inputRef,
}: {
  form: CommentForm;
  inputRef: Ref<TextInput>;
}): ReactNode {
  const { t } = useLocalization();
  const { colors } = useTheme();
  const input = useUserTextInput(form.text, MAX_COMMENT_LENGTH);
  const characterCount = countCharacters(form.text);
  const error = input.error ?? form.error;
  const note = error ?? (characterCount >= COUNTER_THRESHOLD ? input.counter : undefined);
  const label = t(form.isEditing ? 'feed.comment.edit' : 'feed.comment.field');

  const submitButton = form.isSaving ? (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors.primary}
      style={styles.spinner}
    />
  ) : (
    <IconButton
      icon={form.isEditing ? CheckIcon : PaperPlaneRightIcon}
      isDirectional={!form.isEditing}
      weight={form.isEditing ? 'bold' : 'fill'}
      color="primary"
      label={t(form.isEditing ? 'common.save' : 'feed.comment.send')}
      isDisabled={characterCount === 0 || input.error !== undefined}
      onPress={form.submitText}
    />
  );

  return (
    <View style={styles.field}>
      {form.isEditing && (
        <Row style={styles.editBar}>
          <Icon icon={PencilSimpleIcon} size={18} color="primary" />
          <Text variant="label" weight="medium" color="primary" style={styles.editTitle}>
            {label}
          </Text>
          <IconButton
            icon={XIcon}
            size={18}
            label={t('common.cancel')}
            onPress={form.cancelEditing}
          />
        </Row>
      )}
      <InputBox
        key={label}
        ref={inputRef}
        label={label}
        placeholder={label}
        multiline
        autoFocus={form.isEditing}
        readOnly={form.isSaving}
        value={form.text}
        onChangeText={form.setText}
        direction={input.direction}
        isInvalid={error !== undefined}
        trailing={<View style={styles.submit}>{submitButton}</View>}
        style={[styles.input, { fontFamily: input.fontFamily }]}
      />
      {note ? (
        <Text
          variant="label"
          color={error ? 'danger' : 'textMuted'}
          role={error ? 'alert' : undefined}
        >
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  editBar: { marginVertical: -SPACING.sm, paddingStart: SPACING.xs },
  editTitle: { flex: 1 },
  input: { minHeight: MIN_TOUCH_SIZE, maxHeight: 120 },
  submit: { marginEnd: -SPACING.md },
  spinner: { width: MIN_TOUCH_SIZE },
});
