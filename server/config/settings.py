"""Settings, read from the environment. `.env.example` documents every variable."""

from pathlib import Path
from typing import Any

import environ

from core.rates import parse_rates

BASE_DIR = Path(__file__).resolve().parent.parent
env = environ.Env()

DEBUG = env.bool("DEBUG", default=False)


def get_debug_default(value: object) -> object:
    """Return `value` under DEBUG; otherwise mark the variable as required."""
    return value if DEBUG else env.NOTSET


SECRET_KEY = env.str("SECRET_KEY", default=get_debug_default("insecure-development-key"))
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS", default=get_debug_default(["*"]))
PUBLIC_URL = env.str("PUBLIC_URL", default=get_debug_default("http://localhost:8000")).rstrip("/")
IOS_STORE_URL = env.str("IOS_STORE_URL", default="")
ANDROID_STORE_URL = env.str("ANDROID_STORE_URL", default="")

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "drf_spectacular",
    "core",
    "accounts",
    "files",
    "sharing",
    "rounds",
]
MIDDLEWARE = ["django.middleware.security.SecurityMiddleware"]
ROOT_URLCONF = "config.urls"
TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]
AUTH_USER_MODEL = "accounts.User"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
USE_I18N = False
TIME_ZONE = "UTC"
DATA_UPLOAD_MAX_MEMORY_SIZE = 2 * 1024 * 1024

# Database

# More threads contend for the GIL, which lowers throughput while PostgreSQL is on the same host.
MAX_CONCURRENT_REQUESTS = env.int("MAX_CONCURRENT_REQUESTS", default=3)
DATABASES = {"default": env.db("DATABASE_URL")}
DATABASES["default"]["CONN_MAX_AGE"] = 0
DATABASES["default"].setdefault("OPTIONS", {}).update(
    # The extra connections serve socket handshakes, pings and the routes that send mail.
    pool={"min_size": 2, "max_size": MAX_CONCURRENT_REQUESTS + 4, "timeout": 5},
    # PostgreSQL then parses and plans a repeated query once for each connection.
    server_side_binding=True,
    prepare_threshold=5,
)

# Channel layer and rate limits

REDIS_URL = env.str("REDIS_URL", default=get_debug_default(""))
REDIS_KEY_PREFIX = env.str("REDIS_KEY_PREFIX", default="sparkfold")
REDIS_TIMEOUT_SECONDS = 1
CHANNEL_LAYERS: dict[str, dict[str, Any]]
CACHES: dict[str, dict[str, Any]]
if REDIS_URL:
    CHANNEL_LAYERS = {
        "default": {
            "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
            "CONFIG": {"hosts": [REDIS_URL], "prefix": REDIS_KEY_PREFIX},
        }
    }
    CACHES = {
        "default": {
            "BACKEND": "django.core.cache.backends.redis.RedisCache",
            "LOCATION": REDIS_URL,
            "KEY_PREFIX": REDIS_KEY_PREFIX,
            "OPTIONS": {
                "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
                "socket_timeout": REDIS_TIMEOUT_SECONDS,
            },
        }
    }
else:
    CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
    CACHES = {"default": {"BACKEND": "django.core.cache.backends.locmem.LocMemCache"}}

RATE_LIMITS = {
    name: parse_rates(env.str(f"RATE_LIMIT_{name.upper()}", default=default_rates))
    for name, default_rates in {
        "code_requests_per_email": "10/hour,20/day",
        "code_requests_per_ip": "200/hour,1000/day",
        "wrong_codes_per_email": "10/hour,20/day",
        "wrong_codes_per_ip": "200/hour,1000/day",
        "invitations_per_user": "30/hour,100/day",
        "wrong_join_codes_per_user": "20/hour,50/day",
        "wrong_join_codes_per_ip": "200/hour,1000/day",
    }.items()
}

# Mail

vars().update(env.email("EMAIL_URL", default=get_debug_default("consolemail://")))
DEFAULT_FROM_EMAIL = env.str(
    "DEFAULT_FROM_EMAIL", default=get_debug_default("Sparkfold <sparkfold@localhost>")
)
EMAIL_TIMEOUT = env.int("EMAIL_TIMEOUT", default=8)

# Transport security

TRUSTED_PROXY_COUNT = env.int("TRUSTED_PROXY_COUNT", default=0)
if TRUSTED_PROXY_COUNT:
    SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_SSL_REDIRECT = env.bool("SECURE_SSL_REDIRECT", default=not DEBUG)
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 0 if DEBUG else 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
SECURE_REFERRER_POLICY = "no-referrer"
SILENCED_SYSTEM_CHECKS = [
    "security.W002",  # The only HTML page sets its own frame-ancestors policy.
    "security.W003",  # Authentication uses no cookies, so CSRF does not apply.
]

# API

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["accounts.authentication.BearerAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["core.json.JsonParser"],
    "DEFAULT_RENDERER_CLASSES": ["core.json.JsonRenderer"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "core.json.JsonNegotiation",
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_SCHEMA_CLASS": "core.schema.ApiSchema",
    "EXCEPTION_HANDLER": "core.exception_handler.handle_exception",
    "NON_FIELD_ERRORS_KEY": "request",
    "NUM_PROXIES": TRUSTED_PROXY_COUNT,
}
SPECTACULAR_SETTINGS = {
    "TITLE": "Sparkfold API",
    "DESCRIPTION": "docs/api.md states the rules that this schema cannot express.",
    "VERSION": "1.1.0",
    "CAMELIZE_NAMES": True,
    "PATH_CONVERTER_OVERRIDES": {"id": {"type": "string", "format": "uuid"}},
    "COMPONENT_SPLIT_PATCH": False,
    "ENUM_ADD_EXPLICIT_BLANK_NULL_CHOICE": False,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "DEFAULT_GENERATOR_CLASS": "live.schema.LiveSchemaGenerator",
    "POSTPROCESSING_HOOKS": [],
}

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "redacting": {
            "()": "core.logging.RedactingFormatter",
            "fmt": "%(asctime)s %(levelname)s %(name)s %(message)s",
        }
    },
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {"django": {"handlers": [], "level": "ERROR"}},
}
