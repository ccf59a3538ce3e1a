import { useTranslation } from 'react-i18next';
import { formatCoordinates } from '../../../functions/domain/coordinates.js';
import { useFormatters } from '../../i18n/useFormatters.js';

// In display order. `startDate` stands for both dates and `lat` for the point.
const FIELD_FORMATS = {
  title: ({ title }) => title,
  name: ({ name }) => name,
  startDate: ({ startDate, endDate }, { formatDateRange }) =>
    (startDate ?? endDate) && formatDateRange(startDate, endDate),
  date: ({ date }, { formatDate }) => date && formatDate(date),
  lat: (point) => formatCoordinates(point),
  currency: ({ currency }) => currency,
  estCost: ({ estCost }, { formatMoney }, currency) =>
    estCost === null ? null : formatMoney(estCost, currency),
  stops: ({ stops }, { formatNumber }) => formatNumber(stops.length),
  notes: ({ notes }) => notes,
  note: ({ note }) => note,
};

/**
 * Returns `describeFields({ fields, currency, kind })`, which gives `[{ label, text }]` for the
 * fields of a trip or stop. A blank field is listed only when an edit cleared it.
 */
export function useDescribeFields() {
  const { t } = useTranslation();
  const formatters = useFormatters();
  return ({ fields, currency, kind }) =>
    Object.entries(FIELD_FORMATS)
      .filter(([name]) => name in fields)
      .map(([name, format]) => ({ name, text: format(fields, formatters, currency) }))
      .filter(({ text }) => text || kind === 'edited')
      .map(({ name, text }) => ({
        label: t(`sync.fields.${name}`),
        text: text || t('sync.cleared'),
      }));
}
