/* FullCalendar has no API for its grid's look; these are the class names that it documents. */
.calendar {
  --fc-border-color: var(--color-border);
  --fc-page-bg-color: var(--color-surface);
  --fc-today-bg-color: transparent;
  --fc-highlight-color: var(--color-primary-container);
  --fc-now-indicator-color: var(--color-primary);
  --fc-event-text-color: currentColor;
  --fc-small-font-size: var(--mantine-font-size-sm);
  overflow: clip;
}

.calendar :global(.fc .fc-scrollgrid),
.calendar :global(.fc .fc-scrollgrid-section > *),
.calendar :global(.fc .fc-timegrid-slot-minor),
.calendar :global(.fc .fc-timegrid-now-indicator-arrow) {
  border: 0;
}

.calendar :global(.fc .fc-col-header th),
.calendar :global(.fc .fc-timegrid td) {
  border-inline: 0;
  border-bottom: 0;
}

.calendar :global(.fc .fc-col-header) {
  border-bottom: 1px solid var(--color-border);
}

.calendar :global(.fc .fc-col-header-cell-cushion) {
  padding: 1rem 0.5rem;
  color: var(--color-text-secondary);
}

.calendar :global(.fc .fc-day-today .fc-col-header-cell-cushion) {
  color: var(--color-primary);
}

.calendar :global(.fc .fc-timegrid-slot) {
  height: 2.25rem;
}

.calendar :global(.fc .fc-timegrid-slot-label) {
  vertical-align: top;
}

.calendar :global(.fc .fc-timegrid-slot-label-frame) {
  text-align: left;
}

.calendar :global(.fc .fc-timegrid-slot-label-cushion) {
  padding: 0.25rem 0.5rem 0 0.75rem;
  color: var(--color-text-secondary);
  font-size: var(--mantine-font-size-xs);
}

.calendar :global(.fc .fc-timegrid-col-events) {
  margin-inline: 0.25rem;
}

.calendar :global(.fc .fc-daygrid-day-frame) {
  min-height: 7.5rem;
}

.calendar :global(.fc .fc-daygrid-day-top) {
  flex-direction: row;
  padding: 0.25rem;
  opacity: 1;
}

.calendar :global(.fc .fc-daygrid-day-number) {
  min-width: 1.75rem;
  border-radius: 1rem;
  font-size: var(--mantine-font-size-sm);
  font-weight: 700;
  text-align: center;
}

.calendar :global(.fc .fc-day-other .fc-daygrid-day-number) {
  color: var(--color-text-secondary);
  font-weight: 400;
}

.calendar :global(.fc .fc-day-today .fc-daygrid-day-number) {
  background: var(--color-primary);
  color: var(--color-on-primary);
}

.scheduled {
  --fc-event-bg-color: var(--color-primary-container);
  color: var(--color-primary);
}

.inProgress {
  --fc-event-bg-color: var(--color-warning-container);
  color: var(--color-warning);
}

.done {
  --fc-event-bg-color: var(--color-success-container);
  color: var(--color-success);
}

/* The dark palette's primary is green too, so there a finished session is grey. */
[data-mantine-color-scheme='dark'] .done {
  --fc-event-bg-color: var(--color-border);
  color: var(--color-text-secondary);
}

.cancelled {
  --fc-event-bg-color: var(--color-background);
  color: var(--color-text-secondary);
}

.cancelled .eventName {
  text-decoration: line-through;
}

a.event {
  --fc-event-border-color: transparent;
  --fc-event-selected-overlay-color: transparent;
  border-radius: 0.625rem;
  cursor: pointer;
}

a.event:hover {
  --fc-event-border-color: currentColor;
}

a.event:focus-visible {
  outline: 2px solid var(--color-primary);
}

.eventContent {
  position: relative;
  display: grid;
  grid-template: 'name name' 'details icon' / minmax(0, 1fr) auto;
  align-content: start;
  align-items: center;
  height: 100%;
  padding: 0.375rem 0.5rem;
  overflow: hidden;
  line-height: 1.45;
}

.eventName,
.eventDetails {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.eventName {
  grid-area: name;
  font-weight: 700;
}

.eventDetails {
  grid-area: details;
  font-size: var(--mantine-font-size-xs);
}

.eventIcon {
  grid-area: icon;
}

.event:global(.fc-timegrid-event) {
  container-type: size;
}

/* In a narrow column the whole name matters more than the type. */
@container (width < 7.5rem) and (height >= 3.5rem) {
  .eventContent {
    padding-block: 0.25rem;
    line-height: 1.3;
  }

  .eventName {
    display: -webkit-box;
    font-size: var(--mantine-font-size-xs);
    white-space: normal;
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 2;
  }

  .eventType {
    display: none;
  }
}

:global(.fc-timegrid-event-short) .eventContent,
:global(.fc-daygrid-event) .eventContent {
  grid-template: 'details name' / auto minmax(0, 1fr);
  column-gap: 0.25rem;
  padding: 0.125rem 0.25rem;
  font-size: var(--mantine-font-size-xs);
}

:global(:is(.fc-timegrid-event-short, .fc-daygrid-event)) :is(.eventType, .eventIcon) {
  display: none;
}

a.event:global(.fc-daygrid-event) {
  margin-bottom: 0.125rem;
  border-radius: var(--mantine-radius-xs);
}

.message {
  position: absolute;
  top: 9rem;
  left: 50%;
  z-index: 5;
  display: grid;
  padding: 1rem 1.5rem;
  border: 1px solid var(--color-border);
  border-radius: var(--mantine-radius-lg);
  background: var(--color-surface);
  box-shadow: var(--mantine-shadow-md);
  color: var(--color-text-secondary);
  text-align: center;
  transform: translateX(-50%);
  pointer-events: none;
}

.message strong {
  color: var(--color-text);
}
