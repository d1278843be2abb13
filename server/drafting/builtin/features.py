"""Describes a task by the named features that the outcome and the flag are decided on."""

from collections.abc import Iterator, Sequence

from drafting.builtin.area_mentions import is_same_area
from drafting.builtin.context import Context, get_main_mentions, is_topic
from drafting.builtin.mentions import Mention
from drafting.builtin.model import get_bucket
from drafting.builtin.summary import summarize_discussion
from drafting.builtin.tasks import Task
from drafting.lexicon.tables import WORD_COUNTS
from drafting.parsing.terms import Term, get_symbol, get_term

SENTENCES_AFTER = 6
MIN_FEATURE_WORD_COUNT = 15


def describe_phrase(mention: Mention) -> Iterator[str]:
    terms = mention.sentence.terms
    before = [get_symbol(get_term(terms, mention.start - step)) for step in (2, 1)]
    after = [get_symbol(get_term(terms, mention.position + step)) for step in (1, 2)]
    yield f"previous={before[1]}"
    yield f"previous_two={before[0]} {before[1]}"
    yield f"next={after[0]}"
    yield f"next_two={after[0]} {after[1]}"
    yield f"determiner={mention.determiner}"
    yield f"preposition={mention.preposition}"
    yield f"origin={mention.origin}"
    yield f"count={mention.count and mention.count.kind}"
    yield f"new={mention.is_new}"
    yield f"conjunct={mention.conjunct_of is not None}&acted={bool(mention.actions)}"
    yield f"start={get_bucket(mention.start)}"
    yield f"question={mention.sentence.is_question}&acted={bool(mention.actions)}"
    yield from (f"modifier={modifier.kind}" for modifier in mention.modifiers)
    if mention.verb_position is None:
        return
    verb = terms[mention.verb_position]
    leading = [get_symbol(get_term(terms, mention.verb_position - step)) for step in (3, 2, 1)]
    yield f"named={mention.has_named_action}&origin={mention.origin}"
    yield f"verb={verb.text}"
    yield f"inflection={verb.verb_form and verb.verb_form.inflection}"
    yield f"verb_first={mention.verb_position < mention.position}"
    yield f"before_verb={leading[2]}"
    yield f"before_verb_two={leading[1]} {leading[2]}"
    yield f"before_verb_three={' '.join(leading)}"
    yield from (f"family={action.family}" for action in mention.actions)


def describe_phrases(task: Task) -> Iterator[str]:
    for mention in get_main_mentions(task):
        for feature in describe_phrase(mention):
            yield f"any_{feature}"
            if mention is task.anchor:
                yield f"anchor_{feature}"


def describe_cues(task: Task, context: Context) -> Iterator[str]:
    last_mention = get_main_mentions(task)[-1]
    for cue, relation in context.list_cues(task):
        yield f"cue={cue.category}@{relation.label}"
        if relation.is_on_topic:
            yield f"cue={cue.category}"
            if relation.mention is last_mention:
                yield f"cue={cue.category}@last"
            if relation.mention is task.anchor and relation.sentence_distance == 0:
                yield f"cue={cue.category}@anchor_{relation.direction}"
            if -3 <= relation.term_distance <= 3:
                yield f"cue={cue.category}@adjacent_{relation.direction}"


def describe_discussion(task: Task, context: Context) -> Iterator[str]:
    """Describe the words that were spoken while the task was the topic."""
    sentence_count = 0
    for sentence in context.list_nearby_sentences(task, 0, SENTENCES_AFTER):
        relation = context.get_relation(task, sentence, 0)
        if not relation.is_on_topic and relation.sentence_distance:
            continue
        sentence_count += 1
        place = "reply" if relation.sentence_distance else "own"
        if relation.sentence_distance:
            yield f"reply_starts={get_symbol(sentence.terms[0])}"
            yield f"reply_question={sentence.is_question}"
        for position, term in enumerate(sentence.terms):
            if term.is_plain_word and WORD_COUNTS.get(term.text, 0) >= MIN_FEATURE_WORD_COUNT:
                yield f"{place}_word={term.text}"
            elif term.measurement:
                yield f"{place}_measurement={term.measurement.kind}"
            if term.text == "or" and has_alternatives(sentence.terms, position):
                yield "alternatives"
    yield f"sentence_count={get_bucket(sentence_count)}"


def has_alternatives(terms: Sequence[Term], position: int) -> bool:
    def is_selection(term: Term) -> bool:
        return bool(term.modifier or term.object_name)

    return any(map(is_selection, terms[max(position - 3, 0) : position])) and any(
        map(is_selection, terms[position + 1 : position + 5])
    )


def compare_tasks(task: Task, other: Task, context: Context) -> str:
    probability, other_probability = context.probabilities[task], context.probabilities[other]
    if other_probability < 0.3:
        return "unlikely"
    return "likelier" if other_probability > probability else "likely"


def describe_related_tasks(task: Task, context: Context) -> Iterator[str]:
    """Describe the talk about the same object elsewhere: an earlier item, a recap, a retraction."""
    revisits = context.list_revisits(task)
    for other in context.list_related_tasks(task):
        side = "after" if other.anchor.offset > task.anchor.offset else "before"
        place = f"{side}&same_area={is_same_area(other.area, task.area)}"
        stages = "same" if other.stage == task.stage else f"{bool(task.stage)}_{bool(other.stage)}"
        comparison = compare_tasks(task, other, context)
        is_same_object = other.work_object is task.work_object
        yield f"elsewhere={place}&stages={stages}&{comparison}"
        yield f"elsewhere={side}&same_object={is_same_object}&{comparison}"
        if other in revisits and is_same_object:
            sentence = other.anchor.sentence
            yield from (f"revisit_cue={category}" for category in sentence.cue_categories)
            yield f"revisit_list={len(context.list_mentions_in(sentence)) > 3}"
            if (
                get_term(sentence.terms, other.anchor.start - 1).text == "no"
                or other.anchor.determiner == "no"
            ):
                yield "revisit_negated"


def describe_neighbors(task: Task, context: Context) -> Iterator[str]:
    """Describe the nearby tasks, of which this one may be a part, a place or a duplicate."""
    anchor = task.anchor
    topic_count = sum(map(is_topic, context.list_mentions_in(anchor.sentence)))
    yield f"sentence_topics={get_bucket(topic_count, (1, 2, 3, 4))}"
    start = max(anchor.sentence.index - 4, 0)
    for sentence in context.sentences[start : anchor.sentence.index + 5]:
        for mention in context.list_mentions_in(sentence):
            other = context.task_by_mention[mention]
            if other is task or not is_topic(mention):
                continue
            side = "after" if mention.offset > anchor.offset else "before"
            place = f"{side}_{get_bucket(abs(sentence.index - anchor.sentence.index), (0, 1))}"
            stages = f"{bool(task.stage)}_{bool(other.stage)}_{compare_tasks(task, other, context)}"
            yield f"neighbor={place}&stages={stages}"
            if other.work_object.is_related_to(task.work_object):
                yield f"related={side}&stage={task.stage}&other={other.stage}"
                yield f"related={side}&stage={task.stage}&unit={task.work_object.units[:1]}"
            elif other.work_object.trade == task.work_object.trade:
                yield f"same_trade={place}&stages={stages}"
            if (
                sentence is anchor.sentence
                and mention.verb_position == anchor.verb_position is not None
            ):
                yield f"shares_verb={side}"
            if mention.segment_index == anchor.segment_index:
                is_same_trade = other.work_object.trade == task.work_object.trade
                yield f"same_segment={compare_tasks(task, other, context)}&trade={is_same_trade}"


def describe_closing(task: Task, context: Context) -> Iterator[str]:
    """Describe whether the closing recap, if there is one, names the task."""
    closing = context.closing
    if closing is None:
        return
    if task.anchor.sentence.index >= closing.index:
        yield "summary:closing=in"
        return
    recapped = {term.text.split()[-1].removesuffix("s") for term in closing.terms}
    words = (word for mention in task.mentions for word in mention.name.text.split())
    yield f"summary:closing={any(word.removesuffix('s') in recapped for word in words)}"


def describe_task(task: Task, context: Context) -> list[str]:
    mentions = get_main_mentions(task)
    anchor, work_object = task.anchor, task.work_object
    is_discussed = any(
        other.anchor.offset < anchor.offset and context.probabilities[other] > 0.6
        for other in context.list_related_tasks(task)
    )
    remaining_count = len(context.sentences) - mentions[0].sentence.index
    features = {
        "bias",
        f"object={work_object.name}",
        f"object={work_object.name}&acted={bool(task.stage)}",
        f"term={anchor.sentence.terms[anchor.position].text}",
        f"trade={work_object.trade}",
        f"stage={task.stage}",
        f"stage={task.stage}&trade={work_object.trade}",
        f"stage={task.stage}&unit={work_object.units[:1]}",
        f"slang={anchor.name.is_slang}",
        f"misheard={anchor.sentence.terms[anchor.position].heard_as is not None}",
        f"term_words={len(anchor.sentence.terms[anchor.position].text.split())}",
        f"location={anchor.is_location}",
        f"mention_count={get_bucket(len(mentions), (1, 2, 3))}&acted={bool(task.stage)}",
        f"companions={bool(task.companions)}",
        f"dictation={context.is_dictation}",
        f"is_late={remaining_count < 10}&discussed={is_discussed}&acted={bool(task.stage)}",
        f"salience={get_bucket(anchor.salience, (-3, -2, -1))}",
        f"has_noun={any(mention.origin == 'noun' for mention in mentions)}",
        f"range={context.find_range(task) is not None}",
        f"is_early={anchor.sentence.index < 5}&short={context.is_dictation}",
        f"is_late={remaining_count < 7}&short={context.is_dictation}",
        f"length={get_bucket(len(anchor.sentence.terms), (3, 6, 12, 20))}",
        *describe_phrases(task),
        *describe_closing(task, context),
        *(f"summary:{feature}" for feature in summarize_discussion(task, context)),
        *describe_cues(task, context),
        *describe_discussion(task, context),
        *describe_neighbors(task, context),
        *describe_related_tasks(task, context),
    }
    return sorted(features)
