import { parseCitation } from './referenceParsing';

test.each([
  ['Cap 123 s14', { chapter: '123', clauseRef: '14' }],
  ['cap.123 section 14(1)', { chapter: '123', clauseNumber: '14', clauseRef: '14(1)' }],
  ['cap123s14 (1)(a)', { chapter: '123', clauseRef: '14(1)(A)' }],
  ['section 14 of Cap. 123', { chapter: '123', clauseRef: '14' }],
  ['Ｃａｐ　１２３，ｓ１４', { chapter: '123', clauseRef: '14' }],
  ['59I 38F', { chapter: '59I', clauseRef: '38F' }],
  ['Cap. 59I · Reg. 38F(2)', { chapter: '59I', clauseRef: '38F(2)' }],
  ['Cap 311R 5', { chapter: '311R', clauseRef: '5' }],
  ['第123章第14條', { chapter: '123', clauseRef: '14' }],
  ['第123章第14（2）条', { chapter: '123', clauseRef: '14(2)' }],
  ['第123章第14條第(2)款', { chapter: '123', clauseRef: '14(2)' }],
  ['Sch 4', { scheduleNumber: '4', clauseRef: undefined }],
  ['第123章附表4第7條', { chapter: '123', scheduleNumber: '4', clauseRef: '7' }],
  ['clause 12.3', { clauseRef: '12.3' }],
  ['B5.2', { clauseRef: 'B5.2' }],
])('reads %s as a reference', (queryText, expectedReference) => {
  expect(parseCitation(queryText).reference).toMatchObject(expectedReference);
});

test.each(['14', '14 days', 'pile cap', 'capacity 20', 'section', 'Cap 123', ''])(
  'reads "%s" as no reference',
  (queryText) => {
    expect(parseCitation(queryText).reference).toBeNull();
  },
);

test('separates a chapter from the words beside it', () => {
  expect(parseCitation('drainage Cap 123')).toMatchObject({ chapter: '123', remainingText: 'DRAINAGE' });
});
