"""Comments on an observation or a concern, as visible as what they comment on."""
