"""Extraction without a model. `pipeline.py` lists the stages."""
