main,
form {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
}

main {
  max-width: 26rem;
  margin: 0 auto;
  padding: clamp(24px, 10vh, 120px) 24px 32px;
}

form {
  margin-top: 8px;
}

.mark {
  margin-bottom: 8px;
}

.field input,
.button.primary {
  min-height: 56px;
}

#code {
  font: 1.5rem var(--mono);
  letter-spacing: 0.3em;
  text-align: center;
}
