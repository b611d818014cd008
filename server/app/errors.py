class MediaPackError(Exception):
    """The pack cannot be published or served.

    The message names the cause. It is sent to API clients, so on the serving path it must not
    contain a file system path or a database address.
    """
