import { Button, FileButton, Stack, Text } from '@mantine/core';
import { useRef, useState } from 'react';

import classes from './FileDropzone.module.css';
import { IconTile } from './IconTile';

/** Takes one file, dropped or chosen. `accept` filters the picker only: callers check the file. */
export function FileDropzone({ icon, title, hint, accept, onSelect }) {
  const [isDragging, setIsDragging] = useState(false);
  const resetRef = useRef(null);

  function selectFile(file) {
    // Without the reset, choosing the same file again fires no change event.
    resetRef.current();
    if (file) {
      onSelect(file);
    }
  }

  function handleDragOver(event) {
    event.preventDefault();
    setIsDragging(true);
  }

  function handleDrop(event) {
    event.preventDefault();
    setIsDragging(false);
    selectFile(event.dataTransfer.files[0]);
  }

  return (
    <Stack
      className={classes.dropzone}
      mod={{ dragging: isDragging }}
      align="center"
      gap={4}
      onDragOver={handleDragOver}
      onDragLeave={() => setIsDragging(false)}
      onDrop={handleDrop}
    >
      <IconTile icon={icon} size={56} />
      <Text size="lg" fw={800} mt="sm">
        {title}
      </Text>
      <Text c="dimmed" mb="sm" maw={420}>
        {hint}
      </Text>
      <FileButton accept={accept} resetRef={resetRef} onChange={selectFile}>
        {buttonProps => <Button {...buttonProps}>Choose a file</Button>}
      </FileButton>
    </Stack>
  );
}
