import { memo, useDeferredValue, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { formatCount } from '../../components/formatting';
import {
  AppText,
  Button,
  Card,
  CharacterCount,
  EmptyState,
  FieldError,
  Input,
  ScreenFooter,
  ScrollBody,
} from '../../components/ui';
import { LIMITS } from '../../domain/limits';
import { isBlank } from '../../domain/text';
import { useActions, useAppState } from '../../store/hooks';
import { selectFile } from '../../store/selectors';
import { sizes } from '../../theme';
import {
  useComposerFocusProps,
  useEditor,
  useIsComposing,
} from '../common/editorContext';
import { EditorList } from '../common/EditorList';
import { useAutosave } from '../common/useAutosave';
import { countWords } from './textModel';

export function TextBody(): ReactElement {
  const { fileId, canEdit, header } = useEditor();
  const body = useAppState(state => selectFile(state, fileId)?.body ?? '');
  if (!canEdit) {
    return <ReadOnlyText body={body} />;
  }
  return (
    <>
      <View style={styles.header}>
        <ScrollBody
          hasMargin
          style={styles.headerScrollView}
          contentContainerStyle={styles.headerContent}
        >
          {header}
        </ScrollBody>
      </View>
      <BodyEditor body={body} />
    </>
  );
}

/** The input scrolls by itself, so the system keeps the caret in view anywhere in a long text. */
function BodyEditor({ body }: { body: string }): ReactElement {
  const { fileId } = useEditor();
  const actions = useActions();
  const { onFocus, onBlur } = useComposerFocusProps();
  const { text, error, changeText, flush } = useAutosave({
    storedText: body,
    draftKey: 'body',
    onSave: (nextBody, previousBody) =>
      actions.updateFile(fileId, { body: nextBody }, { body: previousBody }),
  });
  // Counting a long text must not delay the keystroke.
  const countedText = useDeferredValue(text);
  return (
    <>
      <Card style={styles.editorCard}>
        <Input
          label="Text"
          placeholder="Start anywhere, and keep going. You can tidy it up later."
          variant="longText"
          value={text}
          onChangeText={changeText}
          onFocus={onFocus}
          onBlur={() => {
            flush();
            onBlur();
          }}
          multiline
          style={styles.input}
        />
      </Card>
      <TextFooter text={countedText} error={error} />
    </>
  );
}

function ReadOnlyText({ body }: { body: string }): ReactElement {
  return (
    <>
      <EditorList
        rowKeys={isBlank(body) ? [] : ['body']}
        renderRow={() => (
          <Card style={styles.readOnlyCard}>
            <AppText variant="longText" selectable>
              {body}
            </AppText>
          </Card>
        )}
        emptyState={
          <EmptyState
            title="Nothing written yet"
            message="The text appears here as it is written."
          />
        }
      />
      <TextFooter text={body} />
    </>
  );
}

interface TextFooterProps {
  text: string;
  error?: string | null;
}

const TextFooter = memo(function TextFooterView({
  text,
  error,
}: TextFooterProps): ReactElement {
  const isComposing = useIsComposing();
  return (
    <ScreenFooter>
      {error ? <FieldError message={error} /> : null}
      <View style={styles.counts}>
        <AppText variant="caption" tone="textTertiary" style={styles.wordCount}>
          {formatCount(countWords(text), 'word')}
        </AppText>
        <CharacterCount text={text} limit={LIMITS.bodyLength} />
        {isComposing && (
          <Button
            label="Done"
            variant="secondary"
            size="small"
            onPress={Keyboard.dismiss}
          />
        )}
      </View>
    </ScreenFooter>
  );
});

const styles = StyleSheet.create({
  header: { maxHeight: '45%' },
  // The input follows the header, so it must not extend to the screen's edge.
  headerScrollView: { marginBottom: 0 },
  headerContent: { paddingBottom: 0 },
  editorCard: { flex: 1, marginHorizontal: sizes.pageMargin },
  input: { flex: 1, paddingVertical: 16, paddingHorizontal: 18 },
  readOnlyCard: { paddingVertical: 16, paddingHorizontal: 18 },
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    minHeight: 24,
    paddingHorizontal: 4,
  },
  wordCount: { flexGrow: 1 },
});
