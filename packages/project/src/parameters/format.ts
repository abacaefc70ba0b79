import type { ParameterDefinition } from './definition';

/** Shows one decimal below 10 and two below 1, without trailing zeros. */
function formatNumber(value: number): string {
  const magnitude = Math.abs(value);
  const decimalCount = magnitude >= 10 ? 0 : magnitude >= 1 ? 1 : 2;
  return String(Number(value.toFixed(decimalCount))).replace('-', '−');
}

function formatSigned(value: number, definition: ParameterDefinition): string {
  const text = formatNumber(value);
  return definition.min < 0 && value > 0 && text !== '0' ? `+${text}` : text;
}

export function formatPercent(fraction: number): string {
  return `${Math.round(fraction * 100)}%`;
}

function formatPan(pan: number): string {
  const percent = Math.round(Math.abs(pan) * 100);
  if (percent === 0) return 'C';
  return `${pan < 0 ? 'L' : 'R'}${percent}`;
}

export function formatParameterValue(definition: ParameterDefinition, value: number): string {
  if (definition.options) return definition.options[Math.round(value)] ?? '';
  switch (definition.unit) {
    case 'none':
      return formatSigned(value, definition);
    case 'percent':
      return `${formatSigned(Math.round(value * 100), definition)}%`;
    case 'db':
      return `${formatSigned(Math.round(value * 10) / 10, definition)} dB`;
    case 'hz':
      return value >= 999.5 ? `${formatNumber(value / 1000)} kHz` : `${formatNumber(value)} Hz`;
    case 'ms':
      return value >= 999.5 ? `${formatNumber(value / 1000)} s` : `${formatNumber(value)} ms`;
    case 'seconds':
      return `${formatNumber(value)} s`;
    case 'semitones':
      return `${formatSigned(value, definition)} st`;
    case 'cents':
      return `${formatSigned(Math.round(value), definition)} ct`;
    case 'octaves':
      return `${formatSigned(value, definition)} oct`;
    case 'ratio':
      return `${formatNumber(value)}:1`;
    case 'pan':
      return formatPan(value);
    case 'bits':
      return `${Math.round(value)} bit`;
  }
}
