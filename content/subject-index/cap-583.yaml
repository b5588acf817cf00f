chapter:
  en: Construction Workers Registration Ordinance; CWRO; worker registration card; designated workers for designated skills
  zh: 建造業工人註冊條例; 工人註冊證; 工人註冊卡; 專工專責; 大工中工
provisions:
  s2:
    en: meaning of construction work; meaning of construction site; meaning of principal contractor; meaning of registered construction worker; meaning of designated trade division
    zh: 建造工作定義; 建造工地定義; 總承建商定義; 註冊建造業工人定義; 指定工種分項定義
  s2A:
    en: worker registration on government sites; Government bound
    zh: 政府工程工人註冊; 適用於政府
  s2B:
    en: phased start of trade rules; minor works and maintenance; appointed day
    zh: 專工專責分階段實施; 小型工程及維修; 指定日期
  s3:
    en: must workers be registered; unregistered worker on site; designated workers for designated skills; skilled or semi-skilled only; worker registration card needed; can labourer do skilled trade; trade licence
    zh: 做地盤要唔要註冊; 未註冊不得開工; 專工專責; 熟練或半熟練技工; 持證上崗; 冇工人註冊證可唔可以開工; 大工中工牌; 做指定工種
  s3A:
    en: working across trades; similar skills; skilled worker doing another trade; multi-skilling; related trade allowed; one registration
    zh: 跨工種工作; 相近技能; 大工做其他工種; 一個牌做幾個工種; 兼做; 相關工種
  s4:
    en: general worker doing skilled work; under instruction and supervision; helper or apprentice; no trade certificate; working under master; unskilled worker
    zh: 普通工人做技術工作; 在技工指示及督導下; 師傅帶學徒; 雜工; 冇大工牌跟師傅做; 普工; 中工可否督導
  s4A:
    en: identify supervising skilled worker; reasonable measures; employer and main contractor duty; show who supervises labourer; name the master; supervision arrangement
    zh: 識別督導技工; 合理措施; 僱主及總承建商責任; 點證明跟邊個師傅; 督導安排; 辨認負責大工
  s5:
    en: employing unregistered worker; hiring without registration card; wrong trade; can I hire cardless labourer; employer's duty; unqualified tradesman
    zh: 僱用未註冊工人; 請冇註冊證工人; 工種不符; 可唔可以請無證工人; 聘用無牌技工; 用工限制
  s6:
    en: fine for unregistered worker; employer penalty; main contractor liable for subcontractor; due diligence defence; how much is penalty; caught without registration; worker fined
    zh: 未註冊工人罰款; 僱主罰則; 大判為判頭負責; 已盡努力免責辯護; 無證開工罰幾多; 工人被檢控; 查到冇註冊
  s8:
    en: CIC role in worker registration; sets qualifications
    zh: 議會工人註冊職能; 訂定資格
  s15:
    en: Review Board functions; review Registrar's decision
    zh: 覆核委員會職能; 覆核註冊主任決定
  s16:
    en: CIC authorized officers; proof of appointment
    zh: 議會獲授權人員; 委任證明
  s17:
    en: CIC officers enter site; search warrant; registration raid
    zh: 議會人員進入工地; 搜查手令; 巡查註冊
  s18:
    en: checking worker cards on site; inspect records; take photos; demand identity
    zh: 地盤查工人註冊證; 查閱紀錄; 拍照; 查身份
  s18A:
    en: officer demands information; suspected registration offence
    zh: 獲授權人員索取資料; 懷疑違反註冊規定
  s19:
    en: registration levy definitions; meaning of contractor; meaning of employer
    zh: 註冊徵款釋義; 承建商定義; 聘用人定義
  s20:
    en: value of works for registration levy; contract sum; market value
    zh: 註冊徵款工程價值; 合約金額; 市值
  s21:
    en: total value for registration levy; term contract; staged works
    zh: 註冊徵款總價值; 固定期合約; 分階段工程
  s22:
    en: registration levy exemption; home renovation; domestic premises
    zh: 註冊徵款豁免; 家居裝修; 住用處所
  s23:
    en: construction workers registration levy; CWR levy; who pays; threshold and rate; levy on contract value; contractor pays; small works exempt
    zh: 建造業工人註冊徵款; 誰繳付; 門檻及徵款率; 工人註冊徵費; 按工程價值; 承建商繳交; 小額工程免徵
  s24:
    en: notify commencement for registration levy; 14 days; contractor and AP; report start of works; estimated value; term contract
    zh: 註冊徵款開工通知; 14天; 承建商及獲授權人; 開工申報工人註冊徵費; 估計總價值; 固定期合約
  s25:
    en: payment and completion notices for registration levy; 14 days
    zh: 註冊徵款付款通知; 竣工通知; 14天
  s26:
    en: assessment of registration levy; provisional and final; surcharge
    zh: 評估註冊徵款; 臨時及最終評估; 附加費
  s27:
    en: pay registration levy in 28 days; 5% late penalty; when is levy due; overdue; further 5% after 3 months
    zh: 28天內繳付註冊徵款; 逾期罰款百分之5; 註冊徵費幾時交; 遲交; 3個月後再罰
  s28:
    en: recover unpaid registration levy; debt action
    zh: 追討註冊徵款; 欠款訴訟
  s29:
    en: object to registration levy; 21 days
    zh: 反對註冊徵款; 21天
  s31:
    en: documents for levy inspector; provide contract information
    zh: 向徵款督察提供文件; 工程資料
  s32:
    en: evading registration levy; false records; penalty
    zh: 逃避註冊徵款; 虛假紀錄; 罰則
  s37:
    en: Registrar of Construction Workers; functions; database
    zh: 建造業工人註冊主任; 職能; 資料庫
  s38:
    en: check worker's registration; register of workers; public search
    zh: 查核工人註冊; 工人名冊; 公眾查閱
  s39:
    en: apply for worker registration; general skilled or semi-skilled; form and fee; how to get worker card; first registration; where to apply
    zh: 申請工人註冊證; 普通工人大工中工; 表格費用; 點申請工人證; 辦證; 向註冊主任申請
  s40:
    en: qualifications for worker registration; green card required; trade test certificate; right to work; imported worker; what is needed to register; work visa; skilled worker requirements
    zh: 工人註冊資格; 須有平安卡; 工藝測試證書; 可在港工作; 外勞; 申請要咩條件; 永久居民或工作簽證; 點考大工
  s40A:
    en: senior worker registration; 10 years experience; no trade test; grandfathering; veteran tradesman; register by experience; assessment instead of test
    zh: 資深工人註冊; 10年經驗; 老師傅免試; 評核; 做咗十年可唔可以攞大工; 憑年資註冊; 熟練技工
  s41:
    en: course for provisional skilled worker; upgrade to full registration
    zh: 臨時熟練技工訓練課程; 轉正式註冊
  s42:
    en: special trade registration limits; no provisional status; licensed trades
    zh: 特定工種註冊限制; 不設臨時註冊; 須持牌工種
  s43:
    en: worker registration rejected; written reasons
    zh: 工人註冊被拒; 書面理由
  s44:
    en: worker card validity; renew registration; 6 months before expiry; up to 72 months; how long card lasts; card expired; when to renew
    zh: 工人註冊證有效期; 續期; 到期前6個月申請; 最長72個月; 過期; 工人證幾年到期; 點續證; 換證
  s45:
    en: provisional registration expires; 3 years
    zh: 臨時註冊屆滿; 三年
  s45A:
    en: extend provisional registration; 28 days before or after expiry
    zh: 延長臨時註冊; 屆滿前後28天
  s46:
    en: issue of worker card; lost or damaged card; replacement; mislaid registration card; get new card; reissue
    zh: 發出註冊證; 遺失損毀; 補領; 唔見咗工人證; 補辦; 爛卡
  s46A:
    en: add other certificates to card; green card data on worker card
    zh: 註冊證加入其他證書; 平安卡資料合一
  s47:
    en: data on registration card; smart card; form of card; lending card; selling card; giving card to workmate; altering or defacing card; fine
    zh: 註冊證所載資料; 智能卡; 格式; 借卡俾人; 出售註冊證; 轉借; 塗改損毀註冊證; 罰款
  s48:
    en: carry registration card on site; produce on demand; forgot card sign register; main contractor keeps register; left card at home; show card to inspector; must I bring it
    zh: 隨身攜帶註冊證; 要求出示; 唔記得帶卡簽登記冊; 總承建商備存; 冇帶工人證可唔可以開工; 查證; 帶證上班
  s49:
    en: cancel worker registration; not renewed; no longer qualified; card revoked; 14 days notice; deregistration
    zh: 取消工人註冊; 沒有續期; 不再符合資格; 工人證被取消; 14天通知; 除名
  s50:
    en: correct register error; wrong worker details
    zh: 更正名冊錯誤; 工人資料有誤
  s51:
    en: review of registration decision; 2 weeks; Review Board; application refused what next; challenge Registrar; deadline
    zh: 覆核註冊決定; 兩星期; 覆核委員會; 申請被拒點算; 不服註冊主任; 覆核期限
  s52:
    en: appeal worker registration decision; notice of appeal; card reader exemption refused
    zh: 工人註冊上訴; 上訴通知; 讀證裝置豁免被拒
  s55:
    en: worker appeal hearing; representation; parties
    zh: 工人上訴聆訊; 代表; 各方
  s57:
    en: Appeal Board powers; summon witnesses; inspect work
    zh: 上訴委員會權力; 傳召證人; 視察工作
  s58:
    en: card reader at site gate; daily attendance record; DAR; submit every 7 days; within 2 business days; exemption; main contractor; tap in records; site access system; send attendance to CIC
    zh: 地盤拍卡機; 讀證裝置; 每日出勤紀錄; 每7天呈交; 2個工作日內; 申請豁免; 總承建商; 實名考勤; 工人出入打卡; 入閘機; 出勤紀錄交議會
  s59:
    en: false statement in worker registration; obstructing CIC officer; failing to attend
    zh: 註冊虛假陳述; 妨礙議會人員; 不出席作證
  s60:
    en: CIC prosecutes registration offences; in Council's name
    zh: 議會提出檢控; 以議會名義
  s61:
    en: serving registration notices; post; last known address
    zh: 送達註冊通知; 郵寄; 最後地址
  s63A:
    en: exempt from worker registration rules; small-scale or emergency work; low value
    zh: 豁免工人註冊規定; 小規模或緊急工作; 低價值
  s63B:
    en: CIC code of practice on registration; guidance
    zh: 工人註冊實務守則; 指引
  s63C:
    en: breach of registration code; evidence in court
    zh: 違反註冊守則; 作為證據
  sch1:
    en: list of designated trades; trade test certificate; bar bender; scaffolder; welder; plumber; electrician; carpenter; plant operator
    zh: 指定工種名單; 工藝測試; 紮鐵; 搭棚; 燒焊; 水喉; 電工; 釘板; 泥水; 機手
  sch1A:
    en: cross-trade table; trades with similar skills; marble worker plasterer tiler
    zh: 跨工種對照表; 相近技能工種; 雲石批盪鋪瓦
  sch3:
    en: works needing registered workers; structures; site formation and slope works
    zh: 須註冊工人的工程; 構築物; 地盤平整及斜坡
