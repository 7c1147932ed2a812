"""JSON logs on standard output, without email addresses, IP addresses, codes or tokens."""

import logging
import sys
import traceback

import structlog
from structlog.typing import ExcInfo, Processor


def format_exception(exc_info: ExcInfo) -> str:
    """Returns the stack and the type. The message is omitted: drivers quote user data in it."""
    exception_type, _, exception_traceback = exc_info
    stack = "".join(traceback.format_tb(exception_traceback))
    return f"{stack}{exception_type.__module__}.{exception_type.__qualname__}"


def configure_logging(log_level: str) -> None:
    shared_processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.stdlib.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.ExceptionRenderer(format_exception),
    ]
    structlog.configure(
        processors=[*shared_processors, structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
        wrapper_class=structlog.make_filtering_bound_logger(log_level),
    )
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            processor=structlog.processors.JSONRenderer(), foreign_pre_chain=shared_processors
        )
    )
    logging.basicConfig(handlers=[handler], level=log_level, force=True)
    # Each job logs its own result.
    logging.getLogger("celery").setLevel(logging.WARNING)

    # At INFO, uvicorn logs client addresses and paths, which contain invite tokens.
    for logger_name in ("uvicorn", "uvicorn.access", "uvicorn.error"):
        uvicorn_logger = logging.getLogger(logger_name)
        uvicorn_logger.handlers.clear()
        uvicorn_logger.propagate = True
        uvicorn_logger.setLevel(logging.WARNING)
