"""The Bellnote API, worker and operator CLI."""
