import { lightTheme } from '../../constants/theme';

const { colors } = lightTheme;

/**
 * iOS and Android lay out an A4 page at different pixel widths, so every length derives from the
 * page's width (`cqw`). A4 is 141.4cqw high; the fixed height of `main` keeps the PDF to one page.
 */
export const PROOF_STYLE_SHEET = `
  @page { margin: 0; }
  * { box-sizing: border-box; margin: 0; }
  body { background: ${colors.surface}; container-type: inline-size; -webkit-text-size-adjust: none; }
  main {
    display: flex; flex-direction: column; gap: 1.6em; height: 139cqw; padding: 7cqw 7cqw 5cqw;
    overflow: hidden; overflow-wrap: anywhere; color: ${colors.text};
    font: 1.85cqw/1.35 -apple-system, Roboto, sans-serif;
  }
  header p { color: ${colors.primary}; font-size: 1.1em; font-weight: 700; }
  h1 { margin-top: 0.2em; font-size: 2.1em; line-height: 1.2; letter-spacing: -0.02em; }
  dl {
    display: grid; grid-template-columns: repeat(3, 1fr); gap: 1.2em 1.6em; padding: 1.4em 0;
    border-block: 1px solid ${colors.switchTrack};
  }
  dt, figcaption { color: ${colors.textSecondary}; font-size: 0.85em; }
  dd { font-weight: 600; }
  figure { display: flex; flex: 1; flex-direction: column; gap: 0.6em; min-height: 0; }
  img { flex: 1; width: 100%; min-height: 0; object-fit: contain; object-position: left top; }
`;
