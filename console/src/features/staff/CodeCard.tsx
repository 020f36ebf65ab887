import { encodeSignInQr, getTextDirection, lightPalette } from '@klarzeit/common';
import { ClockCheck } from 'lucide-react';
import { QRCodeSVG } from 'qrcode.react';
import type { CSSProperties } from 'react';
import { useCompany } from '../../api/session';
import { cardTextsByLanguage } from './cardTexts';
import classes from './CodeCard.module.css';
import type { Employee } from './employee';

/** A card is paper, so it is light in dark mode too. */
const paperColors = {
  '--kz-surface': lightPalette.surface,
  '--kz-text': lightPalette.text,
  '--kz-secondary-text': lightPalette.secondaryText,
  '--kz-primary': lightPalette.primary,
  '--kz-border': lightPalette.border,
} as CSSProperties;

export type CodeCardProps = { employee: Employee; code: string };

/** Written in the employee's language, whatever the console's is. */
export function CodeCard({ employee: { name, language }, code }: CodeCardProps) {
  const company = useCompany();
  const texts = cardTextsByLanguage[language];
  return (
    <article
      className={classes.card}
      style={paperColors}
      lang={language}
      dir={getTextDirection(language)}
      aria-label={name}
    >
      <div className={classes.header}>
        <span className={classes.brand}>
          <ClockCheck size={20} />
          Klarzeit
        </span>
        <bdi className={classes.company}>{company.name}</bdi>
      </div>
      <bdi className={classes.name}>{name}</bdi>
      <QRCodeSVG value={encodeSignInQr(code)} level="Q" size={184} marginSize={4} title="QR" />
      <span className={classes.code} dir="ltr">
        {code.slice(0, 4)} {code.slice(4)}
      </span>
      <ol className={classes.steps}>
        {texts.steps.map(step => (
          <li key={step}>{step}</li>
        ))}
      </ol>
      <p className={classes.warning}>{texts.warning}</p>
    </article>
  );
}
