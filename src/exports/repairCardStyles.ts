import { NOTES_LINE_HEIGHT, NOTES_WIDTH } from './repairCardLayout';

/**
 * iOS and Android lay a printed page out at different CSS widths, so every length is relative to
 * the page's width. The card is a little shorter than A4 (141.5cqw) so that rounding adds no page.
 */
export const REPAIR_CARD_STYLES = `
@page { margin: 0; }
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body {
  container-type: inline-size;
  color: #1A1915;
  background: #FFFFFF;
  font-family: -apple-system, Roboto, "Helvetica Neue", Arial, sans-serif;
  overflow-wrap: anywhere;
}
main {
  position: relative;
  display: flex;
  flex-direction: column;
  height: 140.5cqw;
  padding: 8.5cqw 9cqw 7cqw;
  overflow: hidden;
}
main::before { content: ""; position: absolute; inset: 4cqw 4cqw 3cqw; border: 0.12cqw solid #C9A54E; }
h1, h2, dd { font-family: "Iowan Old Style", Georgia, "Noto Serif", "Hiragino Mincho ProN", serif; font-weight: 400; }
.eyebrow, figcaption, dt { font-size: 1.2cqw; font-weight: 600; line-height: 1.4; letter-spacing: 0.18em; text-transform: uppercase; color: #6E6C63; }

header { text-align: center; }
.eyebrow { color: #7E5E22; letter-spacing: 0.3em; }
h1 { margin: 1.2cqw 0 0.8cqw; line-height: 1.2; }
.subtitle { font-size: 1.8cqw; line-height: 1.4; color: #565349; }

.figures { display: flex; justify-content: center; gap: 2cqw; margin-top: 2.6cqw; }
figure { max-width: 40cqw; text-align: center; }
figure:only-child { max-width: 100%; }
img { display: block; max-width: 100%; height: var(--figure-height); border-radius: 0.8cqw; object-fit: cover; }
img.drawing { width: calc(var(--figure-height) * 1.25); background: #F7F5F0; object-fit: contain; }
figcaption { margin-top: 0.9cqw; }

dl { display: flex; padding: 1.3cqw 0; border-top: 0.1cqw solid #DDD8CB; text-align: center; }
dl div { flex: 1 1 auto; }
dd { font-size: 2.3cqw; line-height: 1.35; }
.facts { margin-top: 2cqw; border-bottom: 0.1cqw solid #DDD8CB; }
.costs { padding-bottom: 0; }
.costs div:last-child > * { color: #7E5E22; font-weight: 700; }

ol { display: flex; flex: 1; flex-direction: column; padding: 2.6cqw 0 1.6cqw; list-style: none; }
li { position: relative; display: flex; flex: 1 0 auto; padding: 0 0 1.2cqw 4cqw; }
li:last-child { flex-grow: 0.4; padding-bottom: 0; }
li::before { content: ""; position: absolute; top: 0.45cqw; left: 0; box-sizing: border-box; width: 1.6cqw; height: 1.6cqw; border: 0.18cqw solid #C4C0B4; border-radius: 50%; }
li.done::before { border-color: #C9A54E; background: #C9A54E; }
li svg { position: absolute; top: 2.05cqw; left: 0; width: 1.6cqw; height: calc(100% - 1.6cqw); fill: none; stroke: #D6D2C6; stroke-width: 1; stroke-linejoin: round; }
li.done svg { stroke: #C9A54E; stroke-width: 2; }
li:last-child svg { display: none; }
.heading { flex: 1; }
h2 { font-size: 2.1cqw; line-height: 1.2; }
.date { font-size: 1.3cqw; line-height: 1.4; color: #6E6C63; }
.notes {
  display: -webkit-box;
  -webkit-box-orient: vertical;
  align-self: flex-start;
  width: ${NOTES_WIDTH}cqw;
  overflow: hidden;
  font-size: var(--notes-font-size);
  line-height: ${NOTES_LINE_HEIGHT};
  color: #35332C;
  white-space: pre-line;
}
`;
