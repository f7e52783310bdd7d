"""Stillnote API server."""
