import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function TemplateEditorScreen(): ReactElement {
  return <Text>TemplateEditor is not built yet</Text>;
}
