@page {
  margin: 18mm;
}
body {
  max-width: 46rem;
  margin: 0 auto;
  padding: 1.25rem;
  color: #333333;
  font:
    11pt/1.45 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  print-color-adjust: exact;
}
h1 {
  margin: 0 0 0.25rem;
  color: #06038d;
  font-size: 20pt;
}
h2 {
  margin: 1.5rem 0 0.5rem;
  border-bottom: 2px solid #0077c8;
  font-size: 13pt;
}
h1,
h2,
h3 {
  break-after: avoid;
}
table {
  width: 100%;
  border-collapse: collapse;
}
th,
td {
  padding: 0.35rem 0.75rem 0.35rem 0;
  border-bottom: 1px solid #cdd2d4;
  text-align: start;
  vertical-align: top;
  overflow-wrap: break-word;
}
tr,
figure,
.together {
  break-inside: avoid;
}
svg {
  max-width: 100%;
}
/* What a person typed keeps its lines and takes the direction of its script. */
.typed {
  white-space: pre-wrap;
  unicode-bidi: plaintext;
  overflow-wrap: anywhere;
}
/* One long name would otherwise widen its table, and the printer shrink the page. */
bdi {
  overflow-wrap: anywhere;
}
.muted {
  color: #575757;
}
.warning {
  padding: 0.5rem 0.75rem;
  border: 1px solid #e5231e;
  border-radius: 5px;
}
@media print {
  body {
    max-width: none;
    padding: 0;
  }
}
