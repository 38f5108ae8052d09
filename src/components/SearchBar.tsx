import { TextInput, View } from 'react-native';

import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';

import { CARD_RADIUS, FONTS, MIN_TOUCH_SIZE } from '../constants/layout';
import { createStylesHook } from '../hooks/createStylesHook';
import { useTheme } from '../hooks/useTheme';
import IconButton from './IconButton';

interface SearchBarProps {
  placeholder: string;
  value: string;
  onChange(text: string): void;
}

const SearchBar = ({ placeholder, value, onChange }: SearchBarProps) => {
  const styles = useStyles();
  const theme = useTheme();
  return (
    <View style={styles.bar}>
      <Search size={20} color={theme.muted} />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={theme.muted}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        value={value}
        onChangeText={onChange}
      />
      {value !== '' && (
        <IconButton
          label="Clear search"
          Icon={X}
          size={18}
          tone="muted"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
};

export default SearchBar;

const useStyles = createStylesHook(theme => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 12,
    borderRadius: CARD_RADIUS,
    backgroundColor: theme.control,
  },

  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    fontFamily: FONTS.regular,
    fontSize: 15,
    color: theme.text,
  },
}));
