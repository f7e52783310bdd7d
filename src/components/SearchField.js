import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';

import { useTheme } from '../context/ThemeContext';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

export function SearchField({ value, onChangeText, placeholder, style }) {
  const { colors } = useTheme();
  const clearButton = <IconButton icon={X} label="Clear search" onPress={() => onChangeText('')} />;
  return (
    <TextField
      label={placeholder}
      isLabelHidden
      placeholder={placeholder}
      icon={Search}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      style={style}
      boxStyle={{ backgroundColor: colors.surface }}
      trailing={value === '' ? null : clearButton}
    />
  );
}
