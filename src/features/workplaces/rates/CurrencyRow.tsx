import { useState } from 'react';
import { normalizeInput } from '../../../domain/input/normalizeInput';
import { CURRENCY_NAMES } from '../../../i18n/currencyNames';
import { t } from '../../../i18n/translate';
import { useAppContext } from '../../../state/useAppContext';
import { Button } from '../../../ui/Button';
import { TextField } from '../../../ui/fields/TextField';
import { ListRow } from '../../../ui/ListRow';
import { Dialog } from '../../../ui/overlays/Dialog';
import { DialogOptions } from '../DialogOptions';

const COMMON_CURRENCIES = ['USD', 'EUR', 'GBP', 'CAD', 'AUD'];
const MAX_RESULT_COUNT = 6;

function toSearchText(text: string): string {
  return normalizeInput(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '');
}

/** Matches of the code come first, then of the name, with the common currencies leading each. */
function searchCurrencies(searchText: string): string[] {
  const codes = [...COMMON_CURRENCIES, ...Object.keys(CURRENCY_NAMES)];
  return [
    ...codes.filter((code) => code.toLowerCase().startsWith(searchText)),
    ...codes.filter((code) => toSearchText(CURRENCY_NAMES[code] ?? '').includes(searchText)),
  ];
}

interface CurrencyRowProps {
  value: string;
  onChange: (currency: string) => void;
}

function CurrencySearch({
  localCurrency,
  ...choice
}: CurrencyRowProps & { localCurrency: string }) {
  const [text, setText] = useState('');
  const searchText = toSearchText(text);
  const matches = searchText
    ? searchCurrencies(searchText)
    : [choice.value, localCurrency, ...COMMON_CURRENCIES];
  const codes = [...new Set(matches)].slice(0, MAX_RESULT_COUNT);
  return (
    <>
      <TextField
        isLabelHidden
        label={t('workplaces.currency.search')}
        placeholder={t('workplaces.currency.placeholder')}
        hint={t(codes.length > 0 ? 'workplaces.currency.more' : 'workplaces.currency.noMatch')}
        autoCorrect={false}
        value={text}
        onChangeText={setText}
      />
      {codes.length > 0 && (
        <DialogOptions
          label={t('workplaces.currency.title')}
          options={codes.map((code) => ({
            value: code,
            label: [code, CURRENCY_NAMES[code]].filter(Boolean).join(' · '),
          }))}
          {...choice}
        />
      )}
    </>
  );
}

export function CurrencyRow({ value, onChange }: CurrencyRowProps) {
  const { locale } = useAppContext();
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = () => setIsOpen(false);
  const title = t('workplaces.currency.title');
  return (
    <>
      <ListRow title={title} value={value} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Dialog title={title} onClose={closeDialog}>
          <CurrencySearch
            localCurrency={locale.getLocale().currency}
            value={value}
            onChange={(currency) => {
              closeDialog();
              onChange(currency);
            }}
          />
          <Button variant="neutral" label={t('common.cancel')} onPress={closeDialog} />
        </Dialog>
      )}
    </>
  );
}
