import { useRef } from 'react';

import { TextField } from '../../components/fields/TextField';
import { Button, IconButton } from '../../components/kit/Button';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { useLeaveGuard } from '../../components/layout/useLeaveGuard';
import { confirm } from '../../components/sheets/dialogs';
import { LIMITS } from '../../domain/records/limits';
import type { Post } from '../../domain/records/schemas';
import type { PostFields } from '../../domain/rules/posts';
import { quoted } from '../../domain/text/plainText';
import { useEditedRecord } from '../../hooks/useEditedRecord';
import { useForm } from '../../hooks/useForm';
import type { RouteProps } from '../../navigation/routes';
import { deletePost, savePost } from '../../store/actions/posts';
import { colors } from '../../theme/colors';
import { BodyField } from './components/BodyField';
import type { EditorHandle } from './components/editorTypes';

const BLANK = { title: '', tag: null, bodyHtml: '' };

export function PostEditorScreen({ route }: RouteProps<'PostEditor'>) {
  const { postId } = route.params;
  const post = useEditedRecord('posts', postId);
  const form = useForm<PostFields>(post ?? BLANK, { recordId: postId, draftName: 'post' });
  const { id, values, errors, change, submit } = form;
  const leave = useLeaveGuard(form);
  const editor = useRef<EditorHandle>(null);

  const save = () =>
    submit(async (edit) => {
      const bodyHtml = (await editor.current?.read().catch(() => undefined)) ?? edit.to.bodyHtml;
      return savePost(id, { ...edit, to: { ...edit.to, bodyHtml } });
    }, leave);

  async function remove(doomed: Post) {
    const sure = await confirm({
      title: `Delete ${quoted(doomed.title)}?`,
      message: 'It will be taken off the board.',
    });
    if (sure && (await deletePost(doomed)).ok) leave();
  }

  return (
    <Screen
      title={post ? 'Edit post' : 'New post'}
      actions={
        post && (
          <IconButton label="Delete" icon="trash-can-outline" color={colors.danger} onPress={() => remove(post)} />
        )
      }
      footer={<Button label="Save" onPress={save} />}
    >
      <ScrollBody keepsKeyboard>
        <TextField
          label="Title"
          wraps
          autoFocus={!post}
          limit={LIMITS.postTitle}
          value={values.title}
          error={errors.title}
          onChangeText={(title) => change({ title })}
        />
        <TextField
          label="Tag"
          limit={LIMITS.postTag}
          value={values.tag ?? ''}
          error={errors.tag}
          onChangeText={(tag) => change({ tag })}
        />
        <BodyField
          editor={editor}
          html={values.bodyHtml}
          error={errors.bodyHtml}
          onChange={(bodyHtml) => change({ bodyHtml })}
        />
      </ScrollBody>
    </Screen>
  );
}
