import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextField } from '../../../components/fields/TextField';
import { Chip } from '../../../components/kit/Chip';
import { ErrorText } from '../../../components/kit/ErrorText';
import { Text } from '../../../components/kit/Text';
import { confirm } from '../../../components/sheets/dialogs';
import { chooseListFile } from '../../../store/actions/listFiles';
import { shapes } from '../../../theme/shapes';
import type { ListEditor } from '../hooks/useListForm';
import { DefaultPlaceChip } from './DefaultPlaceChip';

const confirmReplace = () =>
  confirm({ title: 'Replace this list?', message: 'The file takes the place of the text here.', yes: 'Replace' });

export function ListInput({ editor }: { editor: ListEditor }) {
  const { values, error, editText, startAnotherList } = editor;
  const [fileProblem, setFileProblem] = useState<string>();

  function changeText(text: string) {
    setFileProblem(undefined);
    editText(text);
  }

  async function chooseFile() {
    const { text, problem } = await chooseListFile();
    setFileProblem(problem);
    if (text && (!values.text.trim() || (await confirmReplace()))) startAnotherList(text);
  }

  return (
    <>
      <TextField
        label="Items"
        multiline
        autoFocus
        placeholder={'For example:\nKitchen:\nAA batteries x12\nBox 3: mugs, kettle'}
        value={values.text}
        error={error}
        onChangeText={changeText}
        style={styles.text}
      />
      <View style={shapes.wrap}>
        <Chip label="Choose a file" icon="file-document-outline" onPress={chooseFile} />
        <DefaultPlaceChip editor={editor} />
      </View>
      <ErrorText>{fileProblem}</ErrorText>
      {values.text === '' && (
        <Text variant="detail">
          Type one item a line, or paste a whole note or spreadsheet. Headings become spaces and containers.
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ text: { height: 140 } });
