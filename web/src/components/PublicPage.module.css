.page {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  padding: 1rem;
}

.content {
  width: 100%;
  margin: auto;
  padding-block: 1.5rem 4rem;
  overflow-wrap: anywhere;
}
