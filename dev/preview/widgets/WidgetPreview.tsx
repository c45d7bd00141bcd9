import type {ReactElement} from 'react';
import type {WidgetEntry, WidgetSnapshot} from '../../../src/domain/widgets/snapshot';
import {widgets as englishLabels} from '../../../src/i18n/locales/en/widgets';
import type {Colors} from '../../../src/theme/colors';
import {findWidgetEntry} from '../../fakes/widgetPublisher';
import {TimeColumn} from './TimeColumn';
import {COLUMN, FONTS, getFrameStyle, ROW, TEXT_ROW, type WidgetFamily} from './widgetStyles';

interface WidgetPreviewProps {
  family: WidgetFamily;
  snapshot: WidgetSnapshot | null;
  now: Date;
  colors: Colors;
  lanternUrl: string;
}

interface EntryViewProps extends WidgetPreviewProps {
  snapshot: WidgetSnapshot;
  entry: WidgetEntry;
}

function OpenAppView({snapshot, colors, lanternUrl}: WidgetPreviewProps): ReactElement {
  const labels = snapshot?.labels ?? englishLabels;
  return (
    <div style={{...COLUMN, alignItems: 'center', justifyContent: 'center', gap: 4}}>
      <img src={lanternUrl} alt="" height={80} />
      <span style={{font: FONTS.title, color: colors.onHero}}>{labels.openTitle}</span>
      <span style={{font: FONTS.caption, color: colors.onHeroMuted}}>{labels.openMessage}</span>
    </div>
  );
}

function NextPrayerView({snapshot, entry, colors, lanternUrl}: EntryViewProps): ReactElement {
  const captionStyle = {font: FONTS.caption, color: colors.onHeroMuted};
  return (
    <div style={{...COLUMN, padding: 14}}>
      <div style={{...ROW, marginBottom: 'auto'}}>
        <div style={{...COLUMN, flex: 1, gap: 4}}>
          <span style={captionStyle}>{snapshot.labels.nextPrayer}</span>
          <span style={{font: FONTS.title, color: colors.onHeroAccent}}>{entry.nextName}</span>
        </div>
        <img src={lanternUrl} alt="" height={60} />
      </div>
      <span style={{font: FONTS.display, color: colors.onHero}}>{entry.nextTime}</span>
      <span style={captionStyle}>{snapshot.labels.city}</span>
    </div>
  );
}

function DayTimesView({snapshot, entry, colors, lanternUrl}: EntryViewProps): ReactElement {
  const day = snapshot.days[entry.dayIndex];
  const captionStyle = {font: FONTS.caption, color: colors.onHeroMuted};
  const cardStyle = {flex: 1, padding: 4, borderRadius: 16, background: colors.surface};
  return (
    <div style={{...COLUMN, gap: 6, padding: 6, color: colors.onHero}}>
      <div style={{...ROW, gap: 4, height: 48, paddingInline: '4px 10px'}}>
        <img src={lanternUrl} alt="" height={48} />
        <div style={{...COLUMN, flex: 1, paddingTop: 6}}>
          <div style={TEXT_ROW}>
            <span style={{...captionStyle, flex: 1}}>{snapshot.labels.nextPrayer}</span>
            <span style={{font: FONTS.label}}>{entry.hijriDate}</span>
          </div>
          <div style={TEXT_ROW}>
            <span style={{font: FONTS.title, color: colors.onHeroAccent}}>{entry.nextName}</span>
            <span style={{font: FONTS.title, flex: 1}}>{entry.nextTime}</span>
            <span style={captionStyle}>{snapshot.labels.city}</span>
          </div>
        </div>
      </div>
      <div style={{display: 'flex', ...cardStyle}}>
        {day?.times.map((time, index) => (
          <TimeColumn key={index} time={time} isNext={index === entry.nextIndex} colors={colors} />
        ))}
      </div>
    </div>
  );
}

/** Draws a widget in HTML with the measurements of ios/AwwabWidgets/. Its text does not shrink. */
export function WidgetPreview(props: WidgetPreviewProps): ReactElement {
  const {family, snapshot, now} = props;
  const entry = snapshot && findWidgetEntry(snapshot, now);
  const EntryView = family === 'small' ? NextPrayerView : DayTimesView;
  return (
    <div
      dir={snapshot?.isRightToLeft ? 'rtl' : 'ltr'}
      style={getFrameStyle(family, entry?.sky ?? 'day')}>
      {entry ? (
        <EntryView {...props} snapshot={snapshot} entry={entry} />
      ) : (
        <OpenAppView {...props} />
      )}
    </div>
  );
}
