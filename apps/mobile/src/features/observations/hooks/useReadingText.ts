import { useTranslation } from 'react-i18next';

import { findCatalogItem, findUnit, OTHER_CODE } from '@/features/catalog';
import { joinDetails, useFormatters } from '@/localization';

import type { ObservationValues, Reading } from '../readings';

const MAX_LABEL_LENGTH = 60;
const NO_BREAK_SPACE = '\u00a0';
const UNITS_WITHOUT_SPACE = ['%', '/10'];

interface ReadingText {
  /** "Weight". */
  formatLabel: (reading: Reading<ObservationValues>) => string;
  /** "71.4 kg", or undefined for a reading that has only a severity. */
  formatValue: (reading: Reading<ObservationValues>) => string | undefined;
  /** "Weight · 71.4 kg". */
  formatTitle: (reading: Reading<ObservationValues>) => string;
}

export function useReadingText(): ReadingText {
  const { t } = useTranslation(['observations', 'catalog']);
  const { formatNumber } = useFormatters();

  function formatLabel({
    itemCode,
    itemLabel,
    valueText,
    diastolic,
  }: Reading<ObservationValues>): string {
    if (diastolic) {
      return t('catalog:bloodPressure');
    }
    if (itemCode === OTHER_CODE && valueText) {
      return truncateText(valueText);
    }
    return itemLabel ?? findCatalogItem(itemCode)?.label ?? '';
  }

  function formatQuantity(
    { itemCode, unit: symbol, diastolic }: Reading<ObservationValues>,
    value: number
  ): string {
    const unit = findUnit(itemCode, symbol);
    const numberText = formatNumber(value, unit?.decimals);
    if (diastolic?.valueNumber != null) {
      return `${numberText}/${formatNumber(diastolic.valueNumber)}`;
    }
    if (symbol === '%' && findCatalogItem(itemCode)?.kind === 'meal') {
      return t('portionEaten', { percentage: numberText });
    }
    const separator = !symbol || UNITS_WITHOUT_SPACE.includes(symbol) ? '' : NO_BREAK_SPACE;
    return [numberText, symbol].join(separator);
  }

  function formatValue(reading: Reading<ObservationValues>): string | undefined {
    const { valueNumber, valueText, adlLevel, severity, medicationName } = reading;
    const item = findCatalogItem(reading.itemCode);
    if (valueNumber != null) {
      return formatQuantity(reading, valueNumber);
    }
    if (adlLevel) {
      return t(`catalog:adlLevels.${adlLevel}`);
    }
    if (item?.kind === 'symptom' && severity === 'none') {
      return t('absent');
    }
    return medicationName ?? item?.textReadings.find((textReading) => textReading === valueText);
  }

  return {
    formatLabel,
    formatValue,
    formatTitle: (reading) => joinDetails(formatLabel(reading), formatValue(reading)),
  };
}

function truncateText(text: string): string {
  const characters = Array.from(text.replace(/\s+/g, ' '));
  const ellipsis = characters.length > MAX_LABEL_LENGTH ? '…' : '';
  return characters.slice(0, MAX_LABEL_LENGTH).join('') + ellipsis;
}
