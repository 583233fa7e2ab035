"""Chat messages and the rules of sharing them."""
