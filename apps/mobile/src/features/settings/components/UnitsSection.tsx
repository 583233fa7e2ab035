import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Field, SectionHeading, SegmentedControl } from '@/components/ui';
import type { GlucoseUnit, UnitSystem } from '@/services/api/types';

import { useProfileSetting } from '../hooks/useProfileSetting';

const UNIT_SYSTEMS: UnitSystem[] = ['us', 'metric'];
const GLUCOSE_UNITS: GlucoseUnit[] = ['mg/dL', 'mmol/L'];

export function UnitsSection(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'units' });
  const unitSystem = useProfileSetting('unitSystem');
  const glucoseUnit = useProfileSetting('glucoseUnit');

  return (
    <>
      <SectionHeading title={t('title')} />
      <Card>
        <Field label={t('system')}>
          <SegmentedControl
            accessibilityLabel={t('system')}
            options={UNIT_SYSTEMS.map((value) => ({ value, label: t(value) }))}
            {...unitSystem}
          />
        </Field>
        <Field label={t('glucose')} hint={t('hint')}>
          <SegmentedControl
            accessibilityLabel={t('glucose')}
            options={GLUCOSE_UNITS.map((value) => ({ value, label: value }))}
            {...glucoseUnit}
          />
        </Field>
      </Card>
    </>
  );
}
