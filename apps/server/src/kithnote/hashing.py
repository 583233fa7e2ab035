import hmac

from pydantic import SecretStr


def compute_keyed_hash(purpose: str, value: str, secret_key: SecretStr) -> str:
    """Return an HMAC of `value`. `purpose` keeps a hash from being valid in another role."""
    key = secret_key.get_secret_value().encode()
    return hmac.new(key, f"{purpose}:{value}".encode(), "sha256").hexdigest()
