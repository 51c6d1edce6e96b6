import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createStyles } from '@/theme';
import { Icon } from '../base/Icon';
import { ListRow } from '../base/ListRow';
import { RadioGroup, type Option } from '../base/RadioGroup';
import { Text } from '../base/Text';
import { Input } from '../forms/TextField';
import { Sheet, type SheetProps } from './Sheet';

const MAX_OPTIONS_WITHOUT_SEARCH = 10;

interface PickerSheetProps<Value> extends SheetProps {
  options: Option<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
}

/** Ignores letter case, accents and spaces, so that "se 3" and "malmo" match. */
const normalizeText = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f\s]/g, '')
    .toLowerCase();

export function PickerSheet<Value>({
  sheet,
  title,
  options,
  value,
  onSelect,
}: PickerSheetProps<Value>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [searchText, setSearchText] = useState('');
  const isSearchable = options.length > MAX_OPTIONS_WITHOUT_SEARCH;
  const matches = options.filter(({ label, description = '' }) =>
    normalizeText(label + description).includes(normalizeText(searchText)),
  );

  function selectValue(selectedValue: Value) {
    sheet.close();
    setSearchText('');
    onSelect(selectedValue);
  }

  return (
    <Sheet sheet={sheet} title={title} isFullHeight={isSearchable}>
      {isSearchable && (
        <Input
          kind="search"
          icon="search"
          label={t('common.search')}
          placeholder={t('common.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      {matches.length === 0 && <Text tone="neutral">{t('common.noMatches')}</Text>}
      <RadioGroup
        label={title}
        options={matches}
        value={value}
        onChange={selectValue}
        getOptionStyle={({ index }) => index > 0 && styles.divided}
        renderOption={({ label, description, icon, tone }, { isSelected }) => (
          <ListRow
            title={label}
            subtitle={description}
            icon={icon}
            tone={tone}
            trailing={isSelected && <Icon name="checkmark-circle" size={22} tone="green" />}
          />
        )}
      />
    </Sheet>
  );
}

const useStyles = createStyles((colors) => ({
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
}));
