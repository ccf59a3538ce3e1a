import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, StyleSheet } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters.js';
import ModalSheet from '../../ui/ModalSheet.js';
import RadioRow from '../../ui/RadioRow.js';
import SelectField from '../../ui/SelectField.js';
import Text from '../../ui/Text.js';
import TextField from '../../ui/TextField.js';
import { SPACING } from '../../ui/theme/tokens.js';
import { findCurrencyCodes, getCurrencyName } from '../services/currencies.js';

function CurrencyPicker({ selectedCode, defaultCode, onPick }) {
  const { t } = useTranslation();
  const { languageTag } = useFormatters();
  const [query, setQuery] = useState('');
  return (
    <>
      <TextField
        icon="search"
        aria-label={t('tripForm.searchCurrencies')}
        placeholder={t('tripForm.searchCurrencies')}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      <FlatList
        data={findCurrencyCodes({
          query,
          languageTag,
          preferredCodes: [selectedCode, defaultCode],
        })}
        keyExtractor={(code) => code}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item: code }) => (
          <RadioRow
            leading={
              <Text variant="bodyStrong" style={styles.code}>
                {code}
              </Text>
            }
            title={getCurrencyName(code, languageTag)}
            isSelected={code === selectedCode}
            onPress={() => onPick(code)}
          />
        )}
        ListEmptyComponent={
          <Text color="textMuted" isCentered style={styles.noMatches}>
            {t('tripForm.noCurrencies')}
          </Text>
        }
      />
    </>
  );
}

/** The `currency` field of the trip form. `defaultCode` is listed near the top. */
export default function CurrencyField({ control, defaultCode, hint, isReadOnly }) {
  const { t } = useTranslation();
  const { languageTag } = useFormatters();
  const { field } = useController({ control, name: 'currency' });
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerVisible(true);
  }

  function pickCurrency(code) {
    field.onChange(code);
    setIsPickerVisible(false);
  }

  return (
    <>
      <SelectField
        label={t('tripForm.currency')}
        icon="cash-outline"
        value={`${field.value} · ${getCurrencyName(field.value, languageTag)}`}
        hint={hint}
        onPress={isReadOnly ? undefined : openPicker}
      />
      <ModalSheet
        isVisible={isPickerVisible}
        isScrollable={false}
        title={t('tripForm.currency')}
        onClose={() => setIsPickerVisible(false)}
      >
        <CurrencyPicker
          selectedCode={field.value}
          defaultCode={defaultCode}
          onPick={pickCurrency}
        />
      </ModalSheet>
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  code: { minWidth: 48, paddingStart: 2 },
  noMatches: { padding: SPACING.xl },
});
