.workbench {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 48px;
  padding: 16px;
  background: #dde3ee;
  color: #0f172a;
}

.phone-frame {
  flex: none;
  box-sizing: content-box;
  width: 390px;
  height: min(844px, 100% - 20px);
  border: 10px solid #0f172a;
  border-radius: 36px;
  background: #fff;
  box-shadow: 0 20px 50px rgb(15 23 42 / 25%);
}

.control-panel {
  box-sizing: border-box;
  width: 400px;
  max-height: 100%;
  overflow-y: auto;
  padding: 20px 24px;
  border-radius: 18px;
  background: #fff;
  font-size: 13px;
  line-height: 1.5;

  h1 {
    margin: 0;
    font-size: 20px;
  }

  h2 {
    margin: 18px 0 8px;
    color: #56657a;
    font-size: 11px;
    letter-spacing: 1px;
    text-transform: uppercase;
  }

  p {
    margin: 4px 0;
  }

  label {
    display: flex;
    align-items: center;
    justify-content: space-between;
    min-height: 36px;
  }

  select,
  button {
    min-height: 32px;
    padding: 0 10px;
    border: 0;
    border-radius: 8px;
    background: #e6f0fe;
    color: #1268d3;
    font-size: 13px;
    font-weight: 600;
    cursor: pointer;
  }

  button {
    margin: 0 6px 6px 0;
  }

  select {
    width: 180px;
  }

  code {
    font-weight: 600;
    user-select: all;
  }
}
