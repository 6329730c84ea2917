import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CheckMark, IconTile, ListRow } from '../../components/ui';
import type { IdeaFile } from '../../domain/types';
import { getTechnique } from '../../techniques/registry';

interface FileCheckRowProps {
  file: Pick<IdeaFile, 'title' | 'technique'>;
  subtitle: string;
  isChecked: boolean;
  disabled?: boolean;
  onToggle: () => void;
}

export function FileCheckRow({
  file,
  subtitle,
  isChecked,
  disabled,
  onToggle,
}: FileCheckRowProps): ReactElement {
  const { icon, accent } = getTechnique(file.technique);
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      title={file.title}
      subtitle={subtitle}
      disabled={disabled}
      leading={<IconTile icon={icon} accent={disabled ? undefined : accent} />}
      trailing={
        <View style={disabled && styles.disabled}>
          <CheckMark shape="square" isChecked={isChecked} />
        </View>
      }
      onPress={onToggle}
    />
  );
}

const styles = StyleSheet.create({ disabled: { opacity: 0.35 } });
