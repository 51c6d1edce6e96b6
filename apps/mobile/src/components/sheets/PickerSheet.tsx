import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../base/Icon';
import { DividedList } from '../base/layout';
import { ListRow } from '../base/ListRow';
import type { Option } from '../base/Segments';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';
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
  const [searchText, setSearchText] = useState('');
  const isSearchable = options.length > MAX_OPTIONS_WITHOUT_SEARCH;
  const matches = options.filter(({ label, description = '' }) =>
    normalizeText(label + description).includes(normalizeText(searchText)),
  );

  function selectOption(option: Option<Value>) {
    sheet.close();
    setSearchText('');
    onSelect(option.value);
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
      <View role="radiogroup" aria-label={title}>
        <DividedList>
          {matches.map((option) => (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-checked={option.value === value}
              onPress={() => selectOption(option)}
            >
              <ListRow
                title={option.label}
                subtitle={option.description}
                icon={option.icon}
                tone={option.tone}
                trailing={
                  option.value === value && <Icon name="checkmark-circle" size={22} tone="green" />
                }
              />
            </Touchable>
          ))}
        </DividedList>
      </View>
    </Sheet>
  );
}
