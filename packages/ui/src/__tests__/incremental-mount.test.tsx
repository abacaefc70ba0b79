import { render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Text } from 'react-native';

import { IncrementalMount } from '../layout/incremental-mount';

function renderRows(rowCount: number) {
  const onCommit = jest.fn();
  const onRowRender = jest.fn();
  function Row() {
    onRowRender();
    return <Text>Row</Text>;
  }
  render(
    <Profiler id="rows" onRender={onCommit}>
      <IncrementalMount batchSize={4}>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} />
        ))}
      </IncrementalMount>
    </Profiler>,
  );
  return { onCommit, onRowRender };
}

it('mounts every child', () => {
  renderRows(10);
  expect(screen.getAllByText('Row')).toHaveLength(10);
});

it('commits once per batch', () => {
  expect(renderRows(10).onCommit).toHaveBeenCalledTimes(3);
});

it('does not render earlier children again', () => {
  expect(renderRows(10).onRowRender).toHaveBeenCalledTimes(10);
});
