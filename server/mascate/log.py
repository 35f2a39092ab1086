import logging

import structlog
from structlog.typing import Processor

from mascate.settings import get_settings

# These log full URLs, which can hold tokens and ERP credentials.
URL_LOGGER_NAMES = ("uvicorn.access", "httpx", "httpcore")


def configure_logging() -> None:
    """Write every log record, the libraries' included, to stderr as one line of JSON."""
    shared_processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.stdlib.add_log_level,
        structlog.stdlib.add_logger_name,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.format_exc_info,
    ]
    structlog.configure(
        processors=[*shared_processors, structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
    )
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            processor=structlog.processors.JSONRenderer(), foreign_pre_chain=shared_processors
        )
    )
    logging.basicConfig(handlers=[handler], level=get_settings().log_level)

    uvicorn_logger = logging.getLogger("uvicorn")
    uvicorn_logger.handlers.clear()
    uvicorn_logger.propagate = True
    for name in URL_LOGGER_NAMES:
        logging.getLogger(name).setLevel(logging.WARNING)
