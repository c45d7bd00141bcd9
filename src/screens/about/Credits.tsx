import type {ReactElement} from 'react';
import {ListSection} from '../../components/ui';
import {useLocale} from '../../hooks/useLocale';
import {CreditRow} from './CreditRow';

const CREDIT_GROUPS = [
  {group: 'texts', credits: ['quran', 'translation', 'hadith']},
  {group: 'calculation', credits: ['adhan', 'sunCalc', 'hijri', 'magneticModel']},
  {group: 'places', credits: ['cities', 'zoneBoundaries', 'zoneRules', 'countryNames']},
  {group: 'design', credits: ['tajawal', 'amiri', 'icons']},
] as const;

export function Credits(): ReactElement {
  const {t} = useLocale();
  return (
    <>
      {CREDIT_GROUPS.map(({group, credits}) => (
        <ListSection key={group} title={t(`about.groups.${group}`)}>
          {credits.map(name => (
            <CreditRow
              key={name}
              title={t(`about.credits.${name}.title`)}
              source={t(`about.credits.${name}.source`)}
              terms={t(`about.credits.${name}.terms`)}
            />
          ))}
        </ListSection>
      ))}
    </>
  );
}
