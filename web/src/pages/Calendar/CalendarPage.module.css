.columns {
  display: grid;
  grid-template: 'counsellor' 'schedule' 'attention' / minmax(0, 1fr);
}

.counsellor {
  grid-area: counsellor;
  margin-bottom: 1rem;
}

.counsellor select {
  font-weight: 700;
}

.schedule {
  grid-area: schedule;
}

.attention {
  grid-area: attention;
  margin-top: 0.5rem;
}

@media (width >= 75em) {
  .columns {
    grid-template: 'schedule counsellor' auto 'schedule attention' 1fr / minmax(0, 1fr) 20rem;
    column-gap: 1.25rem;
  }

  .attention {
    margin-top: 0;
  }
}

@media (width < 48em) {
  .viewControl {
    width: 100%;
  }

  .bookButton {
    flex-grow: 1;
  }
}
