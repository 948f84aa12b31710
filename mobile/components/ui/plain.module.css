/* What a View is on a phone. */
.box {
  display: flex;
  flex-direction: column;
  align-items: stretch;
  flex-shrink: 0;
  min-width: 0;
  box-sizing: border-box;
  padding: 0;
  border: 0 solid;
  background: none;
}

button.box:enabled {
  cursor: pointer;
}

button.box:disabled {
  opacity: 0.45;
}

.text {
  flex-shrink: 0;
  white-space: nowrap;
  text-align: left;
  text-overflow: ellipsis;
}
