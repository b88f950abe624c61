/* Seven exercises fit two pages, A4 or Letter: four rows of at most 53 mm, and the heading. */
@page {
  margin: 13mm 15mm;
}
.handout {
  font-size: 10.5pt;
  line-height: 1.3;
}
.handout p {
  margin: 0.25em 0;
}
.handout h1 {
  margin: 0;
  font-size: 1.7em;
}
.handout header {
  padding-bottom: 0.3em;
  border-bottom: 2px solid #0077c8;
}
.handout h2 {
  margin: 0;
  border: 0;
  font-size: 1.2em;
}
.handout .advice {
  margin: 0.6em 0 0;
  padding: 0.5em 0.8em;
  border-radius: 5px;
  background: #e3f1fb;
}
.handout footer {
  margin-top: 0.6em;
  font-size: 0.9em;
  break-before: avoid;
  break-inside: avoid;
}
.item {
  display: flex;
  flex-wrap: wrap;
  gap: 2mm 5mm;
  padding: 3mm 0;
  border-bottom: 1px solid #cdd2d4;
}
.picture {
  width: 62mm;
  height: 46mm;
  object-fit: contain;
}
.picture svg {
  width: 100%;
  height: 100%;
}
.words {
  display: flow-root;
  flex: 1 1 90mm;
  min-width: 0;
}
.side {
  padding: 0.05em 0.5em;
  border: 1.5px solid #0065bf;
  border-radius: 1em;
  color: #0065bf;
  font-size: 0.85em;
  white-space: nowrap;
}
.code {
  float: right;
  width: 24mm;
  margin: 0 0 0 2mm;
  font-size: 0.75em;
  text-align: center;
}
.code svg {
  display: block;
}
.ticks {
  display: grid;
  clear: both;
  grid-template-columns: repeat(7, 1fr);
  padding-top: 0.3em;
  text-align: center;
}
.ticks div + div,
.week td {
  border-left: 1px solid #cdd2d4;
}
.ticks span {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  /* Or one day's boxes run into the next day's. */
  padding: 0 1.25mm;
}
.handout i {
  display: inline-block;
  box-sizing: border-box;
  width: 4mm;
  height: 4mm;
  margin: 0.25mm;
  border: 1px solid #333333;
  border-radius: 2px;
  vertical-align: middle;
}
.week {
  margin-top: 1em;
  table-layout: fixed;
}
.week caption {
  font-size: 1.2em;
  font-weight: bold;
  text-align: start;
}
.week th,
.week td {
  padding: 0.3em 0.1em;
  font-weight: normal;
  text-align: center;
}
.week th:first-child {
  width: 32%;
  text-align: start;
}
.large {
  font-size: 18pt;
  line-height: 1.25;
}
.large,
.large .muted {
  color: #000000;
}
/* An exercise is never split, so the words flow around its picture to keep it near a third of a page. */
.large .item {
  display: flow-root;
  padding: 2mm 0;
}
.large .words {
  display: block;
}
.large .picture {
  float: left;
  width: 72mm;
  max-width: 100%;
  height: 50mm;
  margin-right: 4mm;
}
.large i {
  width: 6.5mm;
  height: 6.5mm;
}
.large .code {
  width: 32mm;
}
@media (max-width: 150mm) {
  .large .picture {
    float: none;
  }
}
@media print {
  .on-screen {
    display: none;
  }
}
