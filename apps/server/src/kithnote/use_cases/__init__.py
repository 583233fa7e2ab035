"""Operations that span several domains."""
