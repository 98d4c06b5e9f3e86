import { MAX_TOTAL_MANIFEST_LENGTH, updateFindings } from './updateFindings';

const buildReport = (id, manifestLength) => ({
  id,
  origin: 'json',
  sources: [{ id, manifestText: ' '.repeat(manifestLength) }],
});

test('drops only the oldest embedded manifest above MAX_TOTAL_MANIFEST_LENGTH', () => {
  const findings = {
    pages: [],
    players: [],
    reports: [
      buildReport('file', 0),
      buildReport('old', MAX_TOTAL_MANIFEST_LENGTH),
    ],
  };

  const { reports } = updateFindings(findings, {
    players: [],
    reports: [buildReport('new', 1)],
  });

  expect(reports.map(report => report.id)).toEqual(['file', 'new']);
});
